import { useTranslation } from 'react-i18next';
import {
  MIN_CELL_COUNT,
  MIN_RECORDED_S,
} from '../../battery/health/healthLimits';
import useFormatter from '../../hooks/useFormatter';
import { SECOND_MS } from '../../utils/timing';
import NoticeBanner from '../common/NoticeBanner';

/** Says why a HealthReport has no analysis. */
export default function MissingDataNotice({ report: { cellCount } }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const reason =
    cellCount !== null && cellCount < MIN_CELL_COUNT ? 'cells' : 'history';
  return (
    <NoticeBanner
      title={t(`health.missingData.${reason}.title`)}
      message={t(`health.missingData.${reason}.message`, {
        duration: formatDuration(MIN_RECORDED_S * SECOND_MS),
        minimum: MIN_CELL_COUNT,
      })}
    />
  );
}
