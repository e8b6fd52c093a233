import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useChemistryChoice from '../../hooks/useChemistryChoice';
import useWriteReview from '../../hooks/useWriteReview';
import { getSerialSuffix } from '../../utils/deviceLabel';
import ActionButton from '../common/ActionButton';
import CancelButton from '../common/CancelButton';
import BottomSheet from '../layout/BottomSheet';
import ChemistryOptions from './ChemistryOptions';
import WriteProgress from './WriteProgress';
import WriteReview from './WriteReview';

/**
 * Leads from the diff to the result of a write. Every step is content of the same sheet.
 * `deviceSettings` is the result of `useDeviceSettings`, and `request` a WriteRequest without `baseValues`.
 * `onClose` receives the last WriteReport, or null if the user never confirmed.
 */
export default function WriteSheet({ deviceSettings, request, onClose }) {
  const { t } = useTranslation();
  const { device, deviceLabel: name, report, blockReason } = deviceSettings;
  // A read in the background must not alter the diff unannounced. The service reports a BMS that has changed.
  const [initialSettings] = useState(deviceSettings.settings);
  const settings = report?.settings ?? initialSettings;
  const { protocol } = settings;
  const chemistryChoice = useChemistryChoice(deviceSettings);
  const review = useWriteReview({
    device,
    settings,
    targetValues: request.targetValues,
  });
  const closeSheet = () => onClose(report);

  async function confirmWrite() {
    const finalReport = await deviceSettings.writeSettings({
      ...request,
      baseValues: settings.values,
    });
    if (finalReport?.state === 'applied') {
      onClose(finalReport);
    }
  }

  // Its only button lies where the next step has Cancel, so a double tap cannot confirm a write.
  const createChemistryStep = () => ({
    title: t('settings.chemistry.title', { name }),
    message: t('settings.chemistry.message'),
    onDismiss: closeSheet,
    children: <ChemistryOptions {...chemistryChoice} />,
    footer: (
      <ActionButton
        label={t('settings.chemistry.confirm')}
        disabled={chemistryChoice.value === null}
        onPress={() => deviceSettings.saveChemistry(chemistryChoice.value)}
      />
    ),
  });

  function createReviewStep() {
    const model = device.model ?? protocol;
    const serialSuffix = getSerialSuffix(device.serialNumber);
    const count = review.changes.length;
    const canWrite =
      count > 0 &&
      review.issues.length === 0 &&
      review.isAcknowledged &&
      blockReason === null;
    return {
      title:
        count === 0
          ? t('settings.review.nothingToWrite')
          : t('settings.review.title', { count, name }),
      message: serialSuffix
        ? t('settings.review.messageWithSerial', { model, serialSuffix })
        : t('settings.review.message', { model }),
      onDismiss: closeSheet,
      children: (
        <WriteReview
          protocol={protocol}
          review={review}
          report={report}
          blockReason={blockReason}
        />
      ),
      footer: (
        <>
          <ActionButton
            label={t('settings.review.confirm')}
            disabled={!canWrite}
            onPress={confirmWrite}
          />
          <CancelButton onPress={closeSheet} />
        </>
      ),
    };
  }

  const createProgressStep = () => ({
    title: t('settings.progress.title', { name }),
    message:
      report.state === 'preparing'
        ? t('settings.progress.preparing')
        : t('settings.progress.writing'),
    children: <WriteProgress protocol={protocol} report={report} />,
  });

  function createFailureStep() {
    const statuses = report.changes.map(({ status }) => status);
    const appliedCount = statuses.filter(status => status === 'applied').length;
    const canCheck = statuses.includes('unconfirmed') && deviceSettings.canRead;
    return {
      title: t('settings.result.title'),
      message:
        statuses.length === 0
          ? t('settings.result.nothingSent')
          : t('settings.result.appliedCount', {
              appliedCount,
              count: statuses.length,
            }),
      onDismiss: closeSheet,
      children: <WriteProgress protocol={protocol} report={report} />,
      footer: (
        <>
          {canCheck && (
            <ActionButton
              variant="tonal"
              label={t('settings.result.checkNow')}
              onPress={deviceSettings.refreshSettings}
            />
          )}
          <ActionButton label={t('common.done')} onPress={closeSheet} />
        </>
      ),
    };
  }

  function createCurrentStep() {
    if (report === null || report.state === 'settingsChanged') {
      return device.chemistry === null
        ? createChemistryStep()
        : createReviewStep();
    }
    return report.state === 'failed'
      ? createFailureStep()
      : createProgressStep();
  }

  return <BottomSheet {...createCurrentStep()} />;
}
