import { useTranslation } from 'react-i18next';
import useSettingTexts from '../../hooks/useSettingTexts';
import CheckboxRow from '../common/CheckboxRow';
import NoticeBanner from '../common/NoticeBanner';
import ChangeList from './ChangeList';

/** The diff to confirm. `review` is the result of `useWriteReview`. */
export default function WriteReview({ protocol, review, report, blockReason }) {
  const { t } = useTranslation();
  const { describeChangeWithLabel, describeIssue, getSettingLabel } =
    useSettingTexts(protocol);

  return (
    <>
      {report?.state === 'settingsChanged' && (
        <NoticeBanner
          tone="warning"
          title={t('settings.review.settingsChanged.title')}
          message={[
            t('settings.review.settingsChanged.message'),
            ...report.unexpectedChanges.map(describeChangeWithLabel),
          ].join('\n')}
        />
      )}
      {blockReason && (
        <NoticeBanner
          tone="warning"
          message={t(`settings.blockReasons.${blockReason}`)}
        />
      )}
      {review.issues.map((issue, index) => (
        <NoticeBanner
          key={index}
          tone="error"
          title={getSettingLabel(issue.key)}
          message={describeIssue(issue)}
        />
      ))}
      <ChangeList protocol={protocol} changes={review.changes} />
      {review.hasWarnings && (
        <CheckboxRow
          label={t('settings.review.acknowledge')}
          isChecked={review.isAcknowledged}
          onChange={review.setAcknowledged}
        />
      )}
    </>
  );
}
