import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const getGaugeLabel = () =>
  screen.getByLabelText(/^State of charge \d/).props['aria-label'];

describe('tapping Demo on a fresh install', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ permission: 'undetermined' });
    await app.press('Demo');
  });

  test('shows 16 cells within 2 s', async () => {
    await app.advanceTime(2000);

    expect(screen.getByText('16 cells')).toBeOnTheScreen();
  });

  test('shows a state of charge that changes within 2 s', async () => {
    await app.advanceTime(750);
    const firstLabel = getGaugeLabel();

    await app.advanceTime(1250);

    expect(getGaugeLabel()).not.toBe(firstLabel);
  });

  test('touches neither Bluetooth nor a permission', async () => {
    await app.advanceTime(2000);

    expect(app.environment.getUsage()).toMatchObject({
      transportCallCount: 0,
      promptCount: 0,
    });
  });
});
