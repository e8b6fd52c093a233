export const SCENES = [
  {
    name: 'diagnostics',
    seed: { devices: [{ name: 'House', autoConnect: false }] },
    async run(driver) {
      const { t, tap, capture, injectFault, scrollDown, waitForText } = driver;
      await driver.openFromMore('Diagnostics');
      await capture('diagnostics-offline');
      await scrollDown();
      await capture('diagnostics-no-recording');
      await tap(t('connection.actions.connect'));
      await waitForText(t('diagnostics.signal.advice.strong'));
      await scrollDown(-10000);
      await capture('diagnostics-live');
      await injectFault('corruptFrames', 6);
      await waitForText(t('diagnostics.counters.badFrameCount.adviceTitle'));
      await scrollDown();
      await capture('diagnostics-advice');
    },
  },
];
