import { screen } from 'expo-router/testing-library';

import { pressBackButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function addProvider(name, hostname) {
  await pressControl('Add provider');
  await typeText('Name', name);
  await typeText('Hostname', hostname);
  await pressControl('Save');
}

describe('DNS', () => {
  test('Hostname asks for a provider when the stored hostname is invalid', async () => {
    const context = createTestContext();
    context.phone.state.settings.private_dns_specifier = 'localhost';
    await renderApp('/dns', context);

    await pressControl('Hostname', 'radio');

    expect(screen.getByText('Choose a provider')).toBeOnTheScreen();
  });

  test('acceptance check 4: hostname "bad host" shows an inline error and saves nothing', async () => {
    const { services } = await renderApp('/dns');

    await addProvider('Test', 'bad host');

    expect(screen.getByText(/^Use letters, digits and hyphens/)).toBeOnTheScreen();
    expect(services.dnsProviderStore.getState().items).toEqual([]);
  });

  test('acceptance check 5: tapping Cloudflare sets hostname mode and its specifier', async () => {
    const { phone } = await renderApp('/dns');

    await pressControl('Cloudflare', 'radio');

    expect(phone.state.settings).toMatchObject({
      private_dns_mode: 'hostname',
      private_dns_specifier: 'one.one.one.one',
    });
  });

  test('field case 8: a hostname is saved trimmed and in lower case', async () => {
    await renderApp('/dns');

    await addProvider('Home', ' DNS.Example.net ');

    expect(screen.getByRole('radio', { name: 'Home' })).toHaveTextContent(/dns\.example\.net/);
  });

  test('Undo unsets the keys that were unset', async () => {
    const { phone } = await renderApp('/dns');
    const originalSettings = { ...phone.state.settings };
    await pressControl('AdGuard', 'radio');

    await pressControl('Undo');

    expect(phone.state.settings).toEqual(originalSettings);
  });

  test('deletes a provider through the menu, without the swipe gesture', async () => {
    const { services } = await renderApp('/dns');
    await addProvider('Home', 'dns.example.net');

    await pressControl('More actions for Home');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(services.dnsProviderStore.getState().items).toEqual([]);
  });

  test('editing the provider in use applies its new hostname', async () => {
    const { phone } = await renderApp('/dns');
    await addProvider('Home', 'dns.example.net');
    await pressControl('Home', 'radio');

    await pressControl('More actions for Home');
    await pressControl('Edit');
    await typeText('Hostname', 'dot.example.net');
    await pressControl('Save');

    expect(phone.state.settings.private_dns_specifier).toBe('dot.example.net');
  });

  test('the back button asks before it discards typed text', async () => {
    await renderApp('/dns');
    await pressControl('Add provider');
    await typeText('Name', 'Home');

    await pressBackButton();

    expect(screen.getByText('Discard your edits?')).toBeOnTheScreen();
  });

  test('names both remedies when there is no access', async () => {
    await renderApp('/dns', createTestContext({ scenario: 'fresh' }));

    await pressControl('AdGuard', 'radio');

    expect(screen.getByText(/Grant secure-settings access or start Shizuku\./)).toBeOnTheScreen();
  });
});
