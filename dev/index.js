import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { createPausableClock } from './adapters/pausableClock';
import { addPreviewLogger } from './devices/devLogger';
import { createReplayPeripheral } from './devices/replayPeripheral';
import { createSimulatedEnvironment } from './devices/simulatedEnvironment';
import { seedStorage } from './seedStorage';

const searchParams = new URLSearchParams(window.location.search);
const clock = createPausableClock(
  Number(searchParams.get('startTimeMs') ?? Date.now()),
);

const fetchJson = async url => (await fetch(url)).json();

async function loadFonts() {
  const fontFamilies = await fetchJson('/fonts.json');
  await Promise.all(
    fontFamilies.map(async family =>
      document.fonts.add(
        await new FontFace(family, `url(/fonts/${family}.ttf)`).load(),
      ),
    ),
  );
}

async function addReplayDevices(environment) {
  for (const { name, capture } of await fetchJson('/captures.json')) {
    environment.addPeripheral(
      createReplayPeripheral({
        clock,
        bleId: name,
        name,
        capture,
      }),
    );
  }
}

async function loadSkia() {
  window.CanvasKit = await window.CanvasKitInit({
    locateFile: () => '/canvaskit.wasm',
  });
}

async function createPreview() {
  const environment = createSimulatedEnvironment({ clock });
  const [platformAdapters] = await Promise.all([
    createBrowserAdapters(clock, environment),
    loadFonts(),
    loadSkia(),
    addReplayDevices(environment),
  ]);
  const root = createRoot(document.getElementById('root'));

  function renderApp(adapters) {
    // Skia reads window.CanvasKit when it is imported, so App is imported last.
    const App = require('../App').default;
    root.render(<App platformAdapters={adapters} />);
  }

  return {
    environment,
    logger: addPreviewLogger(environment, { clock }),
    platformAdapters,
    seedStorage: seed => seedStorage(platformAdapters, seed),
    setFontScale(fontScale) {
      Dimensions.get('window').fontScale = fontScale;
    },
    setPhoneLocale: locale =>
      flushSync(() =>
        renderApp({ ...platformAdapters, getLocale: () => locale }),
      ),
    mountApp: () => renderApp(platformAdapters),
  };
}

// The fault controls and the browser tests use `window.preview`. With `?paused`, they mount the app themselves.
createPreview().then(preview => {
  window.preview = preview;
  if (!searchParams.has('paused')) {
    preview.mountApp();
  }
});
