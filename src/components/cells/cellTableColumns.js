import { StyleSheet } from 'react-native';

/** Four columns share the narrowest screen, so their text grows less than the system font scale. */
export const TABLE_MAX_FONT_SCALE = 1.15;

export const columnStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingVertical: 4,
  },
  cell: { flex: 1.25 },
  voltage: { flex: 1.1 },
  number: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
