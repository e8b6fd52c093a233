import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { getSupportedDefinitions } from '../../battery/writePlan';
import ActionButton from '../../components/common/ActionButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import UnsavedEditsGuard from '../../components/layout/UnsavedEditsGuard';
import ChemistryRow from '../../components/settings/ChemistryRow';
import EditorFooter from '../../components/settings/EditorFooter';
import FieldScrollView from '../../components/settings/FieldScrollView';
import GroupTabs from '../../components/settings/GroupTabs';
import SettingsGroup from '../../components/settings/SettingsGroup';
import WriteBlockNotice from '../../components/settings/WriteBlockNotice';
import WriteSheet from '../../components/settings/WriteSheet';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import useSettingsForm from '../../hooks/useSettingsForm';

/** In a lower window, as on a phone in landscape, the keyboard leaves room for only one field. */
const MIN_FULL_LAYOUT_HEIGHT = 480;

/** Lists the groups that have a supported setting, each marked if it holds an invalid or edited value. */
function createTabs(definitions, { changes, issues }) {
  const groupsByKey = Object.fromEntries(
    definitions.map(({ key, group }) => [key, group]),
  );
  return [...new Set(Object.values(groupsByKey))].map(group => {
    const isInGroup = ({ key }) => groupsByKey[key] === group;
    if (issues.some(isInGroup)) {
      return { group, marker: 'invalid' };
    }
    return { group, marker: changes.some(isInGroup) ? 'edited' : null };
  });
}

/** The content of BmsSettingsScreen once there are settings. Other props go to ScreenLayout. */
export default function SettingsEditor({
  deviceSettings,
  isEditing,
  ...layoutProps
}) {
  const { t } = useTranslation();
  const { settings, blockReason } = deviceSettings;
  const { height } = useWindowDimensions();
  const isFieldOnly = useIsKeyboardVisible() && height < MIN_FULL_LAYOUT_HEIGHT;
  const form = useSettingsForm(settings);
  const [group, setGroup] = useState('voltage');
  const [request, setRequest] = useState(null);
  const [verifiedKeys, setVerifiedKeys] = useState([]);
  const definitions = getSupportedDefinitions(settings);
  const invalidCount = new Set(form.issues.map(({ key }) => key)).size;

  function openReview() {
    Keyboard.dismiss();
    deviceSettings.clearWriteReport();
    setRequest({
      origin: 'edit',
      targetValues: Object.fromEntries(
        form.changes.map(({ key, newValue }) => [key, newValue]),
      ),
    });
  }

  function closeReview(report) {
    setRequest(null);
    // After any write the fields return to the BMS's values. If none was planned, the edits stay.
    if (report?.changes.length > 0) {
      form.discardEdits();
      setVerifiedKeys(
        report.changes
          .filter(({ status }) => status === 'applied')
          .map(({ key }) => key),
      );
    }
  }

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        isEditing &&
        !isFieldOnly && (
          <EditorFooter
            changeCount={form.changes.length}
            invalidCount={invalidCount}
            isBlocked={blockReason !== null}
            onDiscard={form.discardEdits}
            onSave={openReview}
          />
        )
      }
      {...layoutProps}
    >
      {!isFieldOnly && (
        <GroupTabs
          tabs={createTabs(definitions, form)}
          selectedGroup={group}
          onSelect={setGroup}
        />
      )}
      <FieldScrollView key={group}>
        {blockReason && (
          <WriteBlockNotice
            reason={blockReason}
            onConnect={deviceSettings.connectDevice}
          />
        )}
        <SettingsGroup
          group={group}
          definitions={definitions}
          settings={settings}
          form={form}
          verifiedKeys={verifiedKeys}
          isEditing={isEditing}
        />
        {group === 'voltage' && (
          <ChemistryRow deviceSettings={deviceSettings} />
        )}
        {deviceSettings.canRead && (
          <ActionButton
            variant="text"
            icon="refresh"
            label={t('settings.editor.refresh')}
            onPress={deviceSettings.refreshSettings}
          />
        )}
      </FieldScrollView>
      {request && (
        <WriteSheet
          deviceSettings={deviceSettings}
          request={request}
          onClose={closeReview}
        />
      )}
      <UnsavedEditsGuard hasEdits={form.changes.length + invalidCount > 0} />
    </ScreenLayout>
  );
}
