import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from '../common/ScalePressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MARKER_ICONS = { invalid: 'alert-circle', edited: 'pencil' };

/** `tabs` are `{ group, marker }`, where `marker` is `invalid`, `edited` or null. */
export default function GroupTabs({ tabs, selectedGroup, onSelect }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(({ group, marker }) => {
        const isSelected = group === selectedGroup;
        const label = t(`settings.groups.${group}`);
        const markerColor = marker === 'invalid' ? 'error' : 'primary';
        return (
          <ScalePressable
            key={group}
            role="tab"
            aria-label={
              marker
                ? t(`settings.groupMarkers.${marker}`, { group: label })
                : label
            }
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <ThemedText
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'onSurface'}
              >
                {label}
              </ThemedText>
              {marker && (
                <ThemedIcon
                  name={MARKER_ICONS[marker]}
                  size={15}
                  color={isSelected ? 'onPrimary' : markerColor}
                />
              )}
            </View>
          </ScalePressable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    selectedPill: { backgroundColor: colors.primary },
  });
