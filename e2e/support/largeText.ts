/**
 * Runs in the page. react-native-web ignores the system text size, so this scales each text as a
 * phone would, from the `allowFontScaling` and `maxFontSizeMultiplier` props of its component.
 */
export function emulateLargeText(fontScale) {
  window.previewFontScale = fontScale;
  const unscaledStyles = new WeakMap();

  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 1;
  }

  function scaleElements() {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      const { style } = element;
      Object.assign(style, unscaledStyles.get(element));
      const scale = Math.min(fontScale, findMaxScale(element));
      if (scale === 1) continue;
      unscaledStyles.set(element, { fontSize: style.fontSize, lineHeight: style.lineHeight });
      const { fontSize, lineHeight } = getComputedStyle(element);
      style.fontSize = `${parseFloat(fontSize) * scale}px`;
      style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleElements).observe(document, {
    characterData: true,
    childList: true,
    subtree: true,
  });
}
