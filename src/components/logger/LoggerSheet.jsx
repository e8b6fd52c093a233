import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isOtherBms } from '../../battery/targetMatching';
import { SPACING } from '../../config/theme/dimensions';
import useDevices from '../../hooks/useDevices';
import useFormatter from '../../hooks/useFormatter';
import { getDeviceLabel } from '../../utils/deviceLabel';
import ActionButton from '../common/ActionButton';
import IconBadge from '../common/IconBadge';
import NoticeBanner from '../common/NoticeBanner';
import RadioList from '../common/RadioList';
import BottomSheet from '../layout/BottomSheet';
import { CHOICE_SHEETS } from './choiceSheets';
import { PROMPT_SHEETS } from './promptSheets';

/**
 * Shows the prompt of the running operation, or else the user's `choice`. A choice leads to
 * prompts and iOS presents one modal at a time, so both are contents of this one sheet.
 */
export default function LoggerSheet({
  state,
  actions,
  isDemo,
  choice,
  setChoice,
  onAddBattery,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { devices } = useDevices();

  function dismissSheet() {
    setChoice(null);
    actions.cancelOperation();
  }

  const context = {
    t,
    formatter,
    state,
    actions,
    isDemo,
    setChoice,
    batteryOptions: devices
      .filter(({ kind }) => kind === (isDemo ? 'demo' : 'bms'))
      .map(device => ({
        value: device.id,
        label: getDeviceLabel(device, devices),
        description:
          state.prompt?.target && isOtherBms(state.prompt.target, device)
            ? t('logger.prompts.battery.otherSerialNumber')
            : undefined,
      })),
    addBatteryButton: {
      variant: 'tonal',
      icon: 'plus',
      label: t('logger.addBattery'),
      onPress() {
        dismissSheet();
        onAddBattery();
      },
    },
  };
  const {
    title,
    message,
    icon,
    isWaiting,
    warning,
    options = [],
    value,
    onSelect,
    buttons = [],
  } = state.prompt
    ? PROMPT_SHEETS[state.prompt.type](context, state.prompt)
    : CHOICE_SHEETS[choice.type](context, choice);

  return (
    <BottomSheet
      title={title}
      message={message}
      onDismiss={dismissSheet}
      footer={buttons.map(buttonProps => (
        <ActionButton key={buttonProps.label} {...buttonProps} />
      ))}
    >
      {(icon || isWaiting) && (
        <View style={styles.picture}>
          {icon ? (
            <IconBadge name={icon} size={80} />
          ) : (
            <ActivityIndicator size={40} aria-label={t('common.loading')} />
          )}
        </View>
      )}
      {warning && <NoticeBanner tone="warning" message={warning} />}
      {options.length > 0 && (
        <RadioList options={options} value={value} onSelect={onSelect} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingVertical: SPACING.md },
});
