import CodedError from '../../utils/CodedError';
import { createTimer } from '../../utils/timer';

/**
 * The context of one cancellable sync or setup. Its steps run one at a time. After `cancel`, the
 * step in progress rejects with `cancelled` and no later step starts.
 *
 * @param {object} dependencies
 * @param {import('../../types/platform').Clock} dependencies.clock
 * @param {ReturnType<import('./loggerLink').createLoggerLink>} dependencies.link
 * @param {(prompt: import('../../types/loggerSync').LoggerPrompt|null) => void} dependencies.showPrompt
 */
export function createLoggerOperation({ clock, link, showPrompt }) {
  const delayTimer = createTimer(clock);
  let cancellationError = null;
  let rejectStep = null;
  let resolveAnswer = null;

  const runStep = startStep =>
    new Promise((resolve, reject) => {
      if (cancellationError !== null) {
        throw cancellationError;
      }
      rejectStep = reject;
      startStep().then(resolve, reject);
    });

  return {
    showPrompt,

    /** Connects in a step of its own, so that a request that is cancelled meanwhile is never sent. */
    async runRequest(sendRequest) {
      await runStep(() => link.connect({ shouldPrompt: true }));
      return runStep(sendRequest);
    },

    waitForDelay: delayMs =>
      runStep(() => new Promise(resolve => delayTimer.start(delayMs, resolve))),

    /** Shows `prompt` and resolves with the value passed to `answerPrompt`. */
    askUser: prompt =>
      runStep(
        () =>
          new Promise(resolve => {
            resolveAnswer = resolve;
            showPrompt(prompt);
          }),
      ),

    answerPrompt: answer => resolveAnswer?.(answer),

    cancel() {
      cancellationError = new CodedError('cancelled', 'Operation cancelled');
      delayTimer.cancel();
      rejectStep?.(cancellationError);
    },
  };
}
