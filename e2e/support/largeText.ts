/**
 * Runs in the page. react-native-web ignores the system text size, so this scales each text as a
 * phone would, from the `allowFontScaling` and `maxFontSizeMultiplier` props of its component.
 */
export function emulateLargeText(fontScale) {
  window.previewFontScale = fontScale;
  const scaledElements = new WeakSet();

  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 1;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, findMaxScale(element));
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
