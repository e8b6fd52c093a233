import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmationSheet from './ConfirmationSheet';

/** Asks before the screen is left while `hasEdits` is true. `message` replaces the text about BMS settings. */
export default function UnsavedEditsGuard({ hasEdits, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasEdits, ({ data }) => {
    // A sheet does not move above a keyboard that was open before it.
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmationSheet
        isDestructive
        title={t('settings.unsaved.title')}
        message={message ?? t('settings.unsaved.message')}
        confirmLabel={t('settings.unsaved.confirm')}
        cancelLabel={t('settings.unsaved.cancel')}
        onConfirm={leaveScreen}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
