import { useTranslation } from 'react-i18next';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';

const STATE_ICONS = {
  passed: { icon: 'check-circle', iconColor: 'success' },
  flagged: { icon: 'alert', iconColor: 'warning' },
  needed: { icon: 'timer-sand', iconColor: 'onSurfaceVariant' },
};

/** `checks` is the result of `listHealthChecks`. */
export default function CheckList({ checks }) {
  const { t } = useTranslation();
  return (
    <TitledSection title={t('health.checks.title')}>
      <RowGroup>
        {checks.map(({ name, state }) => (
          <ListRow
            key={name}
            {...STATE_ICONS[state]}
            label={t(`health.checks.${name}.label`)}
            description={
              state === 'needed'
                ? t(`health.checks.${name}.needed`)
                : t(`health.checks.states.${state}`)
            }
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
