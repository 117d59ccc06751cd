import type { Page } from '@playwright/test';

/**
 * Emulates the phone's font size setting, which react-native-web ignores. It reads
 * `allowFontScaling` and `maxFontSizeMultiplier` from the component that rendered each element.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  // react-native-web's Dimensions reports a constant scale, which layouts read.
  await page.route('**/*.bundle?*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.addInitScript((systemScale) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      [style*="--scaled-font-size"] { font-size: var(--scaled-font-size) !important }
      [style*="--scaled-line-height"] { line-height: var(--scaled-line-height) !important }`);
    document.adoptedStyleSheets = [sheet];

    function getScale(element: HTMLElement) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (let depth = 0; fiber && depth < 5; depth += 1, fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      }
      return systemScale;
    }

    function scaleText() {
      for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
        for (const property of ['font-size', 'line-height']) {
          const pixels = parseFloat(element.style.getPropertyValue(property));
          if (!pixels) continue;
          element.style.setProperty(`--scaled-${property}`, `${pixels * getScale(element)}px`);
        }
      }
    }

    new MutationObserver(scaleText).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  }, fontScale);
}
