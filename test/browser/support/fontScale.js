/**
 * Runs in the page. react-native-web ignores the system font scale, so this applies it as a phone does,
 * honouring each Text's `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale) {
  function findTextProps(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber$'),
    );
    const props = {};
    // The wrappers between the element and the nearest element above it hold the Text's props.
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
      props.maxFontSizeMultiplier ??=
        fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    return props;
  }

  function scaleText(element) {
    const { allowFontScaling, maxFontSizeMultiplier } = findTextProps(element);
    if (allowFontScaling !== false) {
      // A nested Text inherits the zoom of the outer one.
      element.style.zoom = Math.min(
        fontScale,
        maxFontSizeMultiplier || Infinity,
      );
    }
  }

  window.preview.setFontScale(fontScale);
  new MutationObserver(() =>
    document
      .querySelectorAll('div[dir="auto"], h1[dir="auto"], input')
      .forEach(scaleText),
  ).observe(document.body, { childList: true, subtree: true });
}
