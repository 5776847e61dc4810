import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './appFixture';
import { SCREEN_STATES } from './screenStates';

const TRANSITION_DURATION_MS = 500;

const ACCESSIBILITY_VARIANTS = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light' },
};

const LAYOUT_VARIANTS = {
  'narrow-german': { viewport: { width: 320, height: 640 }, colorScheme: 'light', locale: 'de-DE' },
  landscape: { viewport: { width: 892, height: 412 } },
  tablet: { viewport: { width: 900, height: 1280 }, colorScheme: 'light' },
};

/** Leaves a picture in `test-results/screens` for review. */
async function showState(app, stateName, variantName) {
  await SCREEN_STATES[stateName](app);
  // A phone has no hover state.
  await app.page.mouse.move(0, 0);
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
  await app.page.screenshot({ path: `test-results/screens/${variantName}/${stateName}.png` });
}

/** Runs in the page. Text in a horizontal scroller and text with an ellipsis may overflow. */
function listOverflowingTexts() {
  function isClipped(textBounds, element) {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
    const { left, right } = element.getBoundingClientRect();
    const isOutside = textBounds.left < left - 1 || textBounds.right > right + 1;
    return (overflowX === 'hidden' && isOutside) || isClipped(textBounds, element.parentElement);
  }
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => isClipped(element.getBoundingClientRect(), element))
    .map((element) => element.textContent);
}

for (const [variantName, options] of Object.entries(ACCESSIBILITY_VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);
    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(`${stateName} has no serious axe finding`, async ({ app }) => {
        await showState(app, stateName, variantName);

        const { violations } = await new AxeBuilder({ page: app.page }).analyze();

        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect(findings).toEqual([]);
      });
    }
  });
}

for (const [variantName, options] of Object.entries(LAYOUT_VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);
    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(`${stateName} has no overflowing text`, async ({ app }) => {
        await showState(app, stateName, variantName);

        expect(await app.page.evaluate(listOverflowingTexts)).toEqual([]);
      });
    }
  });
}
