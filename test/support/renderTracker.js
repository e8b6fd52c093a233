import { screen } from '@testing-library/react-native';

/** Returns the props objects of everything below `instance`. A component that renders gives its children new ones. */
const collectProps = instance =>
  instance.findAll(() => true).map(({ props }) => props);

/** Returns a function that counts the elements below `findInstance()` that rendered since its previous call. */
export function trackRenders(findInstance) {
  let knownProps = new Set(collectProps(findInstance()));
  return function countNewRenders() {
    const currentProps = collectProps(findInstance());
    const renderCount = currentProps.filter(
      props => !knownProps.has(props),
    ).length;
    knownProps = new Set(currentProps);
    return renderCount;
  };
}

const FRAME_PERIOD_MS = 500;
const TAB_NAMES = ['Dashboard', 'Cells', 'Advanced', 'History', 'More'];

const findScreen = tabName =>
  screen.UNSAFE_root.find(({ type }) => type.name === `${tabName}Screen`);

/** Opens every tab and then `visibleTabName`, and counts the renders on it and on the other tabs during `frameCount` frames. */
export async function countRendersDuringFrames(
  app,
  visibleTabName,
  frameCount,
) {
  for (const tabName of [...TAB_NAMES, visibleTabName]) {
    await app.openTab(tabName);
  }
  const counters = TAB_NAMES.map(tabName => ({
    key: tabName === visibleTabName ? 'visibleCount' : 'hiddenCount',
    countNewRenders: trackRenders(() => findScreen(tabName)),
  }));
  const totals = { visibleCount: 0, hiddenCount: 0 };
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await app.advanceTime(FRAME_PERIOD_MS);
    counters.forEach(({ key, countNewRenders }) => {
      totals[key] += countNewRenders();
    });
  }
  return totals;
}
