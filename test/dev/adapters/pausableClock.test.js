import { createPausableClock } from '../../../dev/adapters/pausableClock';

const START_TIME_MS = 5000;

let clock;
let callback;

beforeEach(() => {
  jest.useFakeTimers();
  clock = createPausableClock(START_TIME_MS);
  callback = jest.fn();
});

afterEach(() => jest.useRealTimers());

function pauseClock(durationMs) {
  clock.pause();
  jest.advanceTimersByTime(durationMs);
  clock.resume();
}

test('the time excludes a pause', () => {
  jest.advanceTimersByTime(300);
  pauseClock(10000);

  expect(clock.now()).toBe(START_TIME_MS + 300);
});

test('a pause postpones a timer by its duration', () => {
  clock.setTimeout(callback, 1000);

  pauseClock(10000);
  jest.advanceTimersByTime(999);
  expect(callback).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cleared timer does not fire after a pause', () => {
  clock.clearTimeout(clock.setTimeout(callback, 1000));

  pauseClock(10000);
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
