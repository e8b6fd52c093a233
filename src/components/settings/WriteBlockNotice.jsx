import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '../common/NoticeBanner';

/** Explains a WriteBlockReason, with the action that removes it where there is one. */
export default function WriteBlockNotice({ reason, onConnect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionsByReason = {
    readOnly: {
      label: t('settings.editor.openAppSettings'),
      onPress: () => navigation.navigate('AppSettings'),
    },
    disconnected: { label: t('settings.editor.connect'), onPress: onConnect },
  };

  return (
    <NoticeBanner
      icon="lock-outline"
      message={t(`settings.blockReasons.${reason}`)}
      action={actionsByReason[reason]}
    />
  );
}
