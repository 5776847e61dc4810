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
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
  await app.page.screenshot({ path: `test-results/screens/${variantName}/${stateName}.png` });
}

/** Runs in the page. Text in a horizontal scroller and text with an ellipsis may overflow. */
function listOverflowingTexts() {
  function mayOverflow(element) {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    const isExempt =
      overflowX === 'auto' || textOverflow === 'ellipsis' || element.ariaHidden === 'true';
    return isExempt || mayOverflow(element.parentElement);
  }
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (element) =>
        element.getBoundingClientRect().right > innerWidth ||
        element.scrollWidth > element.clientWidth + 1,
    )
    .filter((element) => !mayOverflow(element))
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
