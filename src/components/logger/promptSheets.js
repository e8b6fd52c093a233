const createCancelButton = ({ t, actions }) => ({
  variant: 'text',
  label: t('common.cancel'),
  onPress: actions.cancelOperation,
});

const createWaitingSheet = (context, title) => ({
  title,
  isWaiting: true,
  buttons: [createCancelButton(context)],
});

/** For each type of LoggerPrompt, a function that returns the content of LoggerSheet. */
export const PROMPT_SHEETS = {
  working: context =>
    createWaitingSheet(context, context.t('logger.prompts.working')),

  scanning: context =>
    createWaitingSheet(context, context.t('logger.prompts.scanning')),

  button: context => ({
    title: context.t('logger.prompts.button.title'),
    message: context.t('logger.prompts.button.message'),
    icon: 'gesture-tap-button',
    buttons: [createCancelButton(context)],
  }),

  bms(context, { name, candidates }) {
    const { t, actions } = context;
    const isEmpty = candidates.length === 0;
    return {
      title: isEmpty
        ? t('logger.prompts.bms.noneTitle')
        : t('logger.prompts.bms.title', { name }),
      message: isEmpty
        ? t('logger.prompts.bms.noneMessage')
        : t('logger.prompts.bms.message'),
      options: candidates.map(candidate => ({
        value: candidate.address,
        label: candidate.name ?? t('logger.prompts.bms.unnamed'),
        description: candidate.address,
      })),
      onSelect: actions.answerPrompt,
      buttons: [
        {
          variant: 'tonal',
          label: t('logger.prompts.bms.scanAgain'),
          onPress: () => actions.answerPrompt(null),
        },
        createCancelButton(context),
      ],
    };
  },

  battery: ({ t, actions, batteryOptions, addBatteryButton }, { target }) => ({
    title: t('logger.prompts.battery.title', { name: target.name }),
    message: t('logger.prompts.battery.message'),
    options: batteryOptions,
    onSelect: actions.answerPrompt,
    buttons: [
      addBatteryButton,
      {
        variant: 'dangerText',
        label: t('logger.prompts.battery.skip'),
        onPress: () => actions.answerPrompt(null),
      },
    ],
  }),

  card: ({ t, actions }) => ({
    title: t('logger.prompts.card.title'),
    message: t('logger.prompts.card.message'),
    icon: 'micro-sd',
    buttons: [
      {
        label: t('logger.prompts.card.insert'),
        onPress: actions.cancelOperation,
      },
      {
        variant: 'dangerText',
        label: t('logger.prompts.card.skip'),
        onPress: () => actions.answerPrompt(true),
      },
    ],
  }),
};
