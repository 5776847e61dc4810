import { test } from '../browser/appFixture';
import { SCREEN_STATES } from '../browser/screenStates';

const README_STATES = ['home', 'apps', 'keep-changes', 'otg-console', 'wizard-warning'];
const TRANSITION_DURATION_MS = 800;

for (const stateName of README_STATES) {
  test(`writes docs/images/${stateName}.png`, async ({ app, page }) => {
    await SCREEN_STATES[stateName](app);
    await page.mouse.move(0, 0);
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: `docs/images/${stateName}.png`,
      style: '[aria-label="Open simulator controls"] { visibility: hidden; }',
    });
  });
}
