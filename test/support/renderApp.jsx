import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { seedStorage } from '../../dev/seedStorage';
import { createTestPhone } from './testPhone';

const ANIMATION_DURATION_MS = 50;

/** Long enough for a simulated BMS to connect and confirm its protocol. */
export const CONNECTION_DURATION_MS = 4000;

/**
 * Launches the whole App on a test phone, and returns that phone with the user's actions.
 * Other options go to `createTestPhone`.
 *
 * @param {object} [options]
 * @param {object} [options.seed] The second parameter of `seedStorage`.
 * @param {(phone: object, services: object) => unknown} [options.prepare] Runs before the launch, with the seeding services.
 */
export async function renderApp({ seed, prepare, ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  const services = seed && (await seedStorage(phone.platformAdapters, seed));
  await prepare?.(phone, services);

  /** Passes time on the app's clock. React renders once, at the end. */
  async function advanceTime(durationMs = 0) {
    await act(() => phone.clock.advanceTime(durationMs));
    await act(async () => {
      jest.advanceTimersByTime(ANIMATION_DURATION_MS);
      await phone.clock.advanceTime(0);
    });
  }

  async function launchApp() {
    render(<App platformAdapters={phone.platformAdapters} />);
    await advanceTime();
  }

  /** Presses the control with that accessible name, a string or a RegExp. */
  async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
  }

  await launchApp();
  return {
    ...phone,
    advanceTime,
    press,
    openTab: name => press(name, 'tab'),

    async openFromMore(name) {
      await press('More', 'tab');
      await press(name);
    },

    async enterText(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await advanceTime();
    },

    /** Runs something that changes the app from outside, such as a fault. */
    async perform(action) {
      await act(async () => action());
      await advanceTime();
    },

    /** Ends the app and launches it again on the same storage. */
    async relaunch() {
      screen.unmount();
      await phone.clock.advanceTime(0);
      await launchApp();
    },
  };
}

/** Launches the App with one saved BMS, "House" unless `device` says otherwise, and waits until it is connected. */
export async function renderConnectedApp({ device, seed, ...options } = {}) {
  const app = await renderApp({
    seed: { devices: [{ name: 'House', ...device }], ...seed },
    ...options,
  });
  await app.advanceTime(CONNECTION_DURATION_MS);
  return app;
}

/** Reports a size to a view that measures itself, since Jest runs no layout. */
export function reportLayout(element, { width = 358, height = 200 } = {}) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}
