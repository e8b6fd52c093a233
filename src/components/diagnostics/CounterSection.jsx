import { useTranslation } from 'react-i18next';
import { findNotableCounters } from '../../config/linkQuality';
import useFormatter from '../../hooks/useFormatter';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';
import ValueText from '../common/ValueText';

const COUNTER_NAMES = [
  'frameCount',
  'badFrameCount',
  'linkLossCount',
  'stallCount',
];

/** @param {{counters: import('../../types/connection').ConnectionCounters, isReceiving: boolean}} props */
export default function CounterSection({ counters, isReceiving }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const notableNames = findNotableCounters(counters);
  return (
    <TitledSection
      title={t('diagnostics.counters.title')}
      note={t('diagnostics.counters.period')}
    >
      {isReceiving && notableNames.length === 0 && (
        <NoticeBanner
          tone="success"
          message={t('diagnostics.counters.healthy')}
        />
      )}
      {notableNames.map(name => (
        <NoticeBanner
          key={name}
          tone="warning"
          title={t(`diagnostics.counters.${name}.adviceTitle`)}
          message={t(`diagnostics.counters.${name}.advice`)}
        />
      ))}
      <RowGroup>
        {COUNTER_NAMES.map(name => (
          <ListRow
            key={name}
            label={t(`diagnostics.counters.${name}.label`)}
            description={t(`diagnostics.counters.${name}.description`)}
            value={
              <ValueText
                quantity={formatQuantity('count', counters[name])}
                color={notableNames.includes(name) ? 'warning' : 'onSurface'}
              />
            }
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
