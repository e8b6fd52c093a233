import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationSheet from './ConfirmationSheet';
import FailureView from './FailureView';

/** Explains a database failure and, with `onReplace`, offers an empty database after a confirmation. */
export default function DatabaseFailure({ errorCode, action, onReplace }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReplacement() {
    setIsConfirming(false);
    onReplace();
  }

  return (
    <>
      <FailureView
        icon="database-alert-outline"
        title={t(`startup.${errorCode}.title`)}
        message={t(`startup.${errorCode}.message`)}
        action={action}
        secondaryAction={
          onReplace && {
            label: t('startup.replace.action'),
            variant: 'dangerText',
            onPress: () => setIsConfirming(true),
          }
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('startup.replace.title')}
          message={t('startup.replace.message')}
          confirmLabel={t('startup.replace.confirm')}
          onConfirm={confirmReplacement}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
