import { test as baseTest, expect, type Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

function createAppDriver(page: Page, locale: string) {
  const { t } = createI18n(locale);

  /** The last match is in the top sheet. A row's name starts with its title. */
  function getControl(name, role = 'button') {
    const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
    return page.getByRole(role, { name: pattern }).last();
  }

  return {
    page,
    t,
    getControl,
    openUrl: (url) => page.goto(url),
    pressControl: (name, role = 'button') => getControl(name, role).click(),
    typeText: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible(),
  };
}

/** Provides `app`, and fails a test whose page logs an error. */
export const test = baseTest.extend<{ app: ReturnType<typeof createAppDriver> }>({
  app: async ({ page, locale }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provideFixture(createAppDriver(page, locale));
    expect(errors).toEqual([]);
  },
});
