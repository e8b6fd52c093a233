import { useTranslation } from 'react-i18next';
import useSettingTexts from '../../hooks/useSettingTexts';
import NoticeBanner from '../common/NoticeBanner';

export default function UnsafeSettingNotices({
  unsafeSettings,
  protocol,
  chemistry,
  onOpenSettings,
}) {
  const { t } = useTranslation();
  const { getSettingLabel, formatSetting, describeRisk } =
    useSettingTexts(protocol);
  const action = {
    label: t('health.unsafeSetting.action'),
    onPress: onOpenSettings,
  };
  return unsafeSettings.map((setting, index) => (
    <NoticeBanner
      key={setting.key}
      tone="error"
      title={t('health.unsafeSetting.title', {
        setting: getSettingLabel(setting.key),
        value: formatSetting(setting.key, setting.value).text,
      })}
      message={describeRisk(setting, chemistry)}
      action={index === unsafeSettings.length - 1 ? action : undefined}
    />
  ));
}
