import { LINK_MODES, RECORD_INTERVALS_S } from '../../protocol/logger/limits';
import { SECOND_MS } from '../../utils/timing';

function applyChanges({ actions, setChoice }, changes) {
  setChoice(null);
  actions.configure(changes);
}

/** For each choice that the Logger screen opens, a function that returns the content of LoggerSheet. */
export const CHOICE_SHEETS = {
  battery(context) {
    const { t, state, batteryOptions, addBatteryButton, setChoice } = context;
    const isConfigured = state.status.config.target !== null;
    const isEmpty = batteryOptions.length === 0;
    return {
      title: t('logger.recording.battery'),
      message: isEmpty
        ? t('logger.noBatteries')
        : isConfigured && t('logger.batteryMessage'),
      options: batteryOptions,
      value: state.batteryId,
      onSelect: batteryId =>
        isConfigured
          ? applyChanges(context, { batteryId })
          : setChoice({ type: 'linkMode', batteryId }),
      buttons: context.isDemo ? [] : [addBatteryButton],
    };
  },

  /** `batteryId` is the first answer of the setup of an unconfigured logger. */
  linkMode(context, { batteryId }) {
    const { t, state, setChoice } = context;
    const { config } = state.status;
    const value = config.target === null ? null : config.linkMode;
    return {
      title: t('logger.recording.linkMode'),
      options: LINK_MODES.map(linkMode => ({
        value: linkMode,
        label: t(`logger.linkModes.${linkMode}.label`),
        description: t(`logger.linkModes.${linkMode}.description`),
      })),
      value,
      onSelect: linkMode =>
        linkMode === value
          ? setChoice(null)
          : applyChanges(context, { batteryId, linkMode }),
    };
  },

  interval(context) {
    const { t, formatter, state, setChoice } = context;
    const value = state.status.config.intervalS;
    return {
      title: t('logger.recording.interval'),
      message: t('logger.intervalMessage'),
      options: RECORD_INTERVALS_S.map(intervalS => ({
        value: intervalS,
        label: formatter.formatDuration(intervalS * SECOND_MS),
      })),
      value,
      onSelect: intervalS =>
        intervalS === value
          ? setChoice(null)
          : applyChanges(context, { intervalS }),
    };
  },

  erase: ({ t, formatter, state: { pendingCount }, actions, setChoice }) => ({
    title: t('logger.erase.title'),
    message: t('logger.erase.message'),
    warning:
      pendingCount > 0 &&
      t('logger.erase.unsynced', {
        count: pendingCount,
        value: formatter.formatNumber(pendingCount),
      }),
    buttons: [
      {
        variant: 'danger',
        label: t('logger.erase.confirm'),
        onPress() {
          setChoice(null);
          actions.eraseLog();
        },
      },
      {
        variant: 'text',
        label: t('common.cancel'),
        onPress: () => setChoice(null),
      },
    ],
  }),
};
