import { AppState } from 'react-native';
import { appState } from '../../src/platform/appState';

jest.mock('react-native', () => {
  const listeners = new Set();
  return {
    AppState: {
      addEventListener(eventName, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      setState(state) {
        this.currentState = state;
        listeners.forEach(listener => listener(state));
      },
    },
  };
});

beforeEach(() => AppState.setState('active'));

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in state %s, isForeground is %s', (state, isForeground) => {
  AppState.setState(state);
  expect(appState.isForeground()).toBe(isForeground);
});

it('reports each move between foreground and background once', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  ['inactive', 'background', 'inactive', 'active'].forEach(state =>
    AppState.setState(state),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);
  unsubscribe();
  AppState.setState('background');
  expect(listener).not.toHaveBeenCalled();
});
