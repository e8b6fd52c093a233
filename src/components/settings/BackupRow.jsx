import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import TintedCard from '../common/TintedCard';

export default function BackupRow({ backup, timeText, onOpen, onDelete }) {
  const { t } = useTranslation();
  const name = backup.name ?? t('settings.backups.automatic');

  return (
    <TintedCard style={styles.card}>
      <View style={styles.content}>
        <ListRow
          icon={backup.name === null ? 'history' : 'content-save-outline'}
          label={name}
          description={timeText}
          onPress={onOpen}
        />
      </View>
      <IconAction
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t('settings.backups.deleteLabel', { name })}
        onPress={onDelete}
      />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 0,
  },
  content: { flex: 1 },
});
