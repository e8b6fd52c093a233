import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DatabaseFailure from './DatabaseFailure';

/** Covers `children` while `isVisible`. They stay mounted, so a form or a running write loses nothing. */
export default function CorruptionOverlay({
  isVisible,
  onDismiss,
  onReplace,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <View aria-hidden={isVisible} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isVisible && (
        <View style={StyleSheet.absoluteFill}>
          <DatabaseFailure
            errorCode="databaseCorrupt"
            action={{
              label: t('startup.databaseCorrupt.action'),
              onPress: onDismiss,
            }}
            onReplace={onReplace}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
