import { useTranslation } from 'react-i18next';
import useSettingTexts from '../../hooks/useSettingTexts';
import NoticeBanner from '../common/NoticeBanner';
import ProgressTrack from '../common/ProgressTrack';
import ChangeList from './ChangeList';

/** A running or failed WriteReport, with the status of each value. */
export default function WriteProgress({ protocol, report }) {
  const { t } = useTranslation();
  const { describeChangeWithLabel } = useSettingTexts(protocol);
  const { state, changes, failureCode, unexpectedChanges } = report;
  const appliedCount = changes.filter(
    ({ status }) => status === 'applied',
  ).length;
  // The read and backup count as the first step.
  const completedStepCount = state === 'preparing' ? 0 : appliedCount + 1;

  return (
    <>
      {state === 'failed' ? (
        <NoticeBanner
          tone="error"
          message={[
            t([
              `settings.failures.${failureCode}`,
              `settings.blockReasons.${failureCode}`,
              'settings.failures.internalError',
            ]),
            ...unexpectedChanges.map(describeChangeWithLabel),
          ].join('\n')}
        />
      ) : (
        <ProgressTrack
          ratio={completedStepCount / (changes.length + 1)}
          label={t('settings.progress.label')}
        />
      )}
      <ChangeList protocol={protocol} changes={changes} />
      {changes.some(({ status }) => status === 'unconfirmed') && (
        <NoticeBanner
          tone="warning"
          message={t('settings.result.unconfirmedMessage')}
        />
      )}
    </>
  );
}
