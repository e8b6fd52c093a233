import { screen } from '@testing-library/react-native';
import { createReplayPeripheral } from '../../dev/devices/replayPeripheral';
import {
  convertToDisplay,
  evaluateEdits,
} from '../../src/battery/settingInput';
import { getSupportedDefinitions } from '../../src/battery/writePlan';
import { readCaptureDirectory } from '../../scripts/captures/captureFile';
import texts from '../../src/locales/en/settings.json';
import { renderConnectedApp } from '../support/renderApp';

const REPLAY_DURATION_MS = 11000;

const captures = readCaptureDirectory(process.env.CAPTURE_DIRECTORY).filter(
  ({ expected }) => expected?.settings,
);

async function openEditor(capture) {
  const bleId = capture.fileName;
  const app = await renderConnectedApp({
    device: { bleId, protocol: capture.protocol, readOnly: false },
    prepare: ({ clock, environment }) =>
      environment.addPeripheral(
        createReplayPeripheral({
          clock,
          bleId,
          name: bleId,
          capture,
        }),
      ),
  });
  await app.advanceTime(REPLAY_DURATION_MS);
  await app.openTab('Advanced');
  await app.press('View settings');
  await app.press('Edit settings');
  return app;
}

describe.each(captures)('$fileName', capture => {
  const settings = {
    protocol: capture.protocol,
    values: capture.expected.settings,
  };
  const definitions = getSupportedDefinitions(settings);

  test('opens in the editor with every setting, no error and no pending change', async () => {
    const app = await openEditor(capture);

    for (const group of new Set(
      definitions.map(definition => definition.group),
    )) {
      await app.openTab(texts.groups[group]);
      for (const { key } of definitions.filter(
        definition => definition.group === group,
      )) {
        expect(screen.getByText(texts.items[key].label)).toBeOnTheScreen();
      }
      expect(screen.queryByRole('alert')).toBeNull();
    }
    expect(screen.getByText(texts.editor.noChanges)).toBeOnTheScreen();
  });

  test.each(['C', 'F'])(
    'has no error or change when each displayed value is typed again with °%s',
    tempUnit => {
      const edits = definitions.map(definition => {
        const { value, decimals } = convertToDisplay(
          definition,
          settings.values[definition.key],
          tempUnit,
        );
        return [definition.key, value.toFixed(decimals)];
      });
      const writableKeys = Object.keys(settings.values);

      expect(
        evaluateEdits(
          { ...settings, writableKeys },
          Object.fromEntries(edits),
          tempUnit,
        ),
      ).toEqual({
        changes: [],
        issues: [],
      });
    },
  );
});
