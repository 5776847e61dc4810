import { expect } from '@playwright/test';

import { test } from './appFixture';
import { SCREEN_STATES } from './screenStates';

async function dragPointer(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 12 });
  await page.mouse.up();
}

test('dragging a slider changes the scale that Apply writes', async ({ app, page }) => {
  await app.openUrl('/speed');
  const track = await page.getByRole('slider', { name: 'Animator' }).boundingBox();

  await dragPointer(
    page,
    { x: track.x + track.width / 3, y: track.y + track.height / 2 },
    { x: -track.width / 3, y: 0 },
  );
  await app.pressControl('Apply 1 change');
  await app.waitForText('Animation speed changed');
  await app.openUrl('/history');

  await expect(page.getByText('settings put global animator_duration_scale 0')).toBeVisible();
});

test('swiping a provider reveals Delete', async ({ app, page }) => {
  await SCREEN_STATES.dns(app);
  const row = await app.getControl('Quad9', 'radio').boundingBox();

  await dragPointer(
    page,
    { x: row.x + row.width - 60, y: row.y + row.height / 2 },
    { x: -200, y: 0 },
  );
  await app.pressControl('Delete');
  await app.waitForText('Delete Quad9?');
  await app.pressControl('Delete');

  await expect(page.getByRole('radio', { name: /Quad9/ })).toHaveCount(0);
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await SCREEN_STATES['boot-confirmation'](app);
  await app.getControl('Restart').hover();
  const heading = await page.getByRole('heading', { name: 'Restart into Recovery?' }).boundingBox();

  await dragPointer(page, { x: 206, y: heading.y - 20 }, { x: 0, y: 160 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an unanswered density change reverts although the page reloads', async ({ app, page }) => {
  await SCREEN_STATES['keep-changes'](app);

  await page.reload();
  await app.waitForText('Keep changes?');

  await expect(page.getByLabel('Density', { exact: true })).toHaveValue('420', { timeout: 25_000 });
});

test('a reboot is recorded as succeeded after the app starts again', async ({ app, page }) => {
  await SCREEN_STATES['boot-confirmation'](app);

  await Promise.all([page.waitForEvent('load'), app.pressControl('Restart')]);
  await app.openUrl('/history');

  await expect(app.getControl('reboot recovery, Succeeded')).toBeVisible();
});

test('installs a picked APK', async ({ app, page }) => {
  await SCREEN_STATES['install-confirmation'](app);

  await app.pressControl('Install');

  await expect(page.getByText('Trail Maps installed')).toBeVisible();
});

test('the wizard unlocks the attached target', async ({ app, page }) => {
  await SCREEN_STATES.wizard(app);

  await app.pressControl('Erase and unlock');

  await expect(page.getByRole('heading', { name: 'Bootloader unlocked' })).toBeVisible();
});

test('Stop ends endless output', async ({ app, page }) => {
  await SCREEN_STATES['otg-console'](app);
  await app.typeText('Shell command', 'yes');
  await app.pressControl('Run');
  await app.waitForText(/^y$/m);

  await app.pressControl('Stop');

  await expect(page.getByText(/^stopped/)).toBeVisible();
});

test('the language chosen in Settings survives a reload', async ({ app, page }) => {
  await app.openUrl('/settings');
  await app.pressControl('Language');
  await app.pressControl('Deutsch', 'radio');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('the second tap of a double tap does not confirm the sheet', async ({ app, page }) => {
  await SCREEN_STATES['app-detail'](app);
  const button = await app.getControl('Disable').boundingBox();
  // The paused clock keeps the taps within one double tap on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);

  await page.mouse.click(button.x + button.width / 2, button.y + button.height / 2);
  await page.clock.runFor(280);
  await page.waitForTimeout(500);
  await page.mouse.click(button.x + button.width / 2, button.y + button.height / 2);
  await page.clock.resume();
  await page.waitForTimeout(1000);

  await expect(page.getByRole('heading', { name: 'Disable Settings?' })).toBeVisible();
});
