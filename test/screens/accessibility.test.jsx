import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setDatabaseWritable } from '../support/deviceActions';
import { renderHistory } from '../support/historyScreen';
import { renderConnectedApp } from '../support/renderApp';

/** VoiceOver does not enter a view that is itself an accessibility element. */
function hasAccessibleAncestor({ parent }) {
  return (
    parent !== null &&
    ((typeof parent.type === 'string' && parent.props.accessible === true) ||
      hasAccessibleAncestor(parent))
  );
}

describe('a dropdown', () => {
  let app;

  beforeEach(async () => {
    app = await renderHistory({});
  });

  test('marks its selected option', async () => {
    await app.press('Period, 24 hours');

    expect(screen.getByRole('radio', { name: '24 hours' })).toBeChecked();
  });

  test('lets VoiceOver reach its options', async () => {
    await app.press('Period, 24 hours');

    const option = screen.getByRole('radio', { name: '7 days' });
    expect(hasAccessibleAncestor(option)).toBe(false);
  });
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  const app = await renderConnectedApp();
  await app.press('House, switch battery');

  await app.perform(() =>
    fireEvent(screen.getByText('Your batteries'), 'accessibilityEscape'),
  );

  expect(screen.queryByText('Your batteries')).toBeNull();
});

test('a toast is announced with its message', async () => {
  const app = await renderConnectedApp();
  await app.press('Edit dashboard');
  await setDatabaseWritable(app, false);

  await app.press('Power', 'switch');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^The change was not saved\. \w/),
  );
});
