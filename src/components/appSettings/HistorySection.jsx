import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import useHistoryStorage from '../../hooks/useHistoryStorage';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';
import RetentionSheet, { formatRetention } from './RetentionSheet';

export default function HistorySection({ retentionDays }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const { usedByteCount, countExpiredPoints, changeRetention } =
    useHistoryStorage();
  const [isChoosing, setIsChoosing] = useState(false);

  function applyRetention(days) {
    setIsChoosing(false);
    changeRetention(days);
  }

  return (
    <TitledSection title={t('appSettings.history')}>
      <RowGroup>
        <ListRow
          label={t('appSettings.retention.label')}
          value={formatRetention(retentionDays, t)}
          onPress={() => setIsChoosing(true)}
        />
        {usedByteCount !== null && (
          <ListRow
            label={t('appSettings.storageUsed')}
            value={formatByteCount(usedByteCount)}
          />
        )}
      </RowGroup>
      {isChoosing && (
        <RetentionSheet
          retentionDays={retentionDays}
          countExpiredPoints={countExpiredPoints}
          onChange={applyRetention}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </TitledSection>
  );
}
