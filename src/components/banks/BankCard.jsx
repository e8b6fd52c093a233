import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from '../common/ActionButton';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import TintedCard from '../common/TintedCard';

/** A saved bank that is not selected. */
export default function BankCard({ name, packs, onConnect, onEdit }) {
  const { t } = useTranslation();
  return (
    <TintedCard style={styles.card}>
      <ListRow
        icon="car-battery"
        label={name}
        description={packs.map(({ label }) => label).join(' · ')}
        trailing={
          <IconAction
            icon="pencil-outline"
            label={t('banks.editBank', { name })}
            onPress={onEdit}
            style={styles.editButton}
          />
        }
      />
      <ActionButton
        icon="bluetooth-connect"
        label={t('connection.actions.connect')}
        aria-label={t('banks.connectBank', { name })}
        onPress={onConnect}
      />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
  },
  editButton: { marginRight: -SPACING.sm },
});
