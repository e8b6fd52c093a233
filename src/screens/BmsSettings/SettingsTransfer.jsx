import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createWritePlan,
  listTransferableChanges,
  PACK_SPECIFIC_KEYS,
} from '../../battery/writePlan';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import ThemedText from '../../components/common/ThemedText';
import ScreenLayout from '../../components/layout/ScreenLayout';
import TransferChecklist from '../../components/settings/TransferChecklist';
import WriteBlockNotice from '../../components/settings/WriteBlockNotice';
import WriteSheet from '../../components/settings/WriteSheet';

/**
 * Lets the user choose which of `sourceValues` to write to the device of `deviceSettings`.
 * `origin` is `restore` or `copy`. Other props go to ScreenLayout.
 */
export default function SettingsTransfer({
  deviceSettings,
  sourceValues,
  origin,
  sourceDeviceId,
  ...layoutProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [excludedKeys, setExcludedKeys] = useState(
    origin === 'copy' ? PACK_SPECIFIC_KEYS : [],
  );
  const [request, setRequest] = useState(null);
  const { settings, blockReason, deviceLabel: name } = deviceSettings;

  const differences = listTransferableChanges(settings, sourceValues);
  // Includes equal values, so that the new diff is complete if the BMS turns out to have changed.
  const targetValues = Object.fromEntries(
    Object.entries(sourceValues).filter(
      ([key]) =>
        settings.writableKeys.includes(key) && !excludedKeys.includes(key),
    ),
  );
  const { changes, issues } = createWritePlan(settings, targetValues);

  function toggleKey(key, isIncluded) {
    const otherKeys = excludedKeys.filter(excludedKey => excludedKey !== key);
    setExcludedKeys(isIncluded ? otherKeys : [...otherKeys, key]);
  }

  function openReview() {
    deviceSettings.clearWriteReport();
    setRequest({ origin, sourceDeviceId, targetValues });
  }

  function closeReview(report) {
    setRequest(null);
    if (report?.state === 'applied') {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {issues.length > 0 && (
        <ThemedText variant="caption" color="error">
          {t('settings.transfer.conflicts')}
        </ThemedText>
      )}
      <ActionButton
        label={t('settings.transfer.review', { count: changes.length })}
        disabled={
          blockReason !== null || issues.length > 0 || changes.length === 0
        }
        onPress={openReview}
      />
    </>
  );

  return (
    <ScreenLayout footer={differences.length > 0 && footer} {...layoutProps}>
      {differences.length === 0 ? (
        <StateMessage
          icon="check-all"
          title={t('settings.transfer.identicalTitle')}
          message={t('settings.transfer.identicalMessage', { name })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      ) : (
        <>
          {blockReason && (
            <WriteBlockNotice
              reason={blockReason}
              onConnect={deviceSettings.connectDevice}
            />
          )}
          <ThemedText color="onSurfaceVariant">
            {t(`settings.transfer.introductions.${origin}`, { name })}
          </ThemedText>
          <TransferChecklist
            protocol={settings.protocol}
            changes={differences}
            issues={issues}
            excludedKeys={excludedKeys}
            onToggle={toggleKey}
          />
        </>
      )}
      {request && (
        <WriteSheet
          deviceSettings={deviceSettings}
          request={request}
          onClose={closeReview}
        />
      )}
    </ScreenLayout>
  );
}
