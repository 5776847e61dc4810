import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressBackButton, pressControl, renderApp } from '../support/renderApp';
import { createTestContext, listHistory } from '../support/testContext';

describe('Home and Access', () => {
  test('marks the tools that need elevation while there is no channel', async () => {
    await renderApp('/', createTestContext({ scenario: 'fresh' }));

    expect(screen.getByRole('button', { name: /^Boot/ })).toHaveTextContent(/Needs access/);
    expect(screen.getByRole('button', { name: /^DNS/ })).not.toHaveTextContent(/Needs access/);
  });

  test('shows no channel as soon as Shizuku stops', async () => {
    const { access } = await renderApp('/');

    await act(async () => access.stopShizuku());

    expect(await screen.findByText('No elevated access')).toBeOnTheScreen();
  });

  test('reports a stored value that cannot be read', async () => {
    const context = createTestContext();
    context.ports.storage.setItem('history/1', '{');
    context.services.historyStore.getRecord('1');

    await renderApp('/', context);

    expect(screen.getByText(/1 saved item could not be read/)).toBeOnTheScreen();
  });

  test('completes the checklist when the Shizuku permission is granted', async () => {
    const context = createTestContext();
    context.access.setShizukuPermission('notGranted');
    context.access.shizukuPrompt.presetAnswer('granted');
    await renderApp('/access', context);

    await pressControl('Request Shizuku permission');

    expect(screen.getByText('Permission granted')).toBeOnTheScreen();
  });

  test('sends the user to Shizuku when the permission is permanently denied', async () => {
    const context = createTestContext();
    context.access.setShizukuPermission('deniedPermanently');

    await renderApp('/access', context);

    expect(screen.getByText(/Shizuku will not ask again/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Shizuku' })).toBeEnabled();
  });

  test.each(['blocked', 'ignored'])(
    'field case 9: a %s grant leads to Developer options',
    async (permissionGrant) => {
      const context = createTestContext();
      context.phone.state.behavior.permissionGrant = permissionGrant;
      await renderApp('/access', context);

      await pressControl('Grant');
      expect(screen.getByText(/USB debugging \(Security settings\)/)).toBeOnTheScreen();
      await pressControl('Open Developer options');

      expect(context.openedScreens).toHaveLength(1);
    },
  );
});

describe('Boot', () => {
  test('acceptance check 1: without a channel all buttons are disabled and a hint links to Access', async () => {
    await renderApp('/boot', createTestContext({ scenario: 'fresh' }));

    for (const name of [
      'System',
      'Recovery',
      'Bootloader',
      'Fastbootd',
      'Safe mode',
      'Power off',
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    await pressControl('Set up access');
    expect(screen).toHavePathname('/access');
  });

  test('restarts into recovery after the confirmation', async () => {
    const { phone } = await renderApp('/boot');

    await pressControl('Recovery');
    expect(phone.state.lastRebootTarget).toBeNull();
    await pressControl('Restart');

    expect(phone.state.lastRebootTarget).toBe('recovery');
  });

  test('restarts without a question while confirmations are off', async () => {
    const context = createTestContext();
    context.services.settingsStore.setState({ confirmDestructive: false });
    await renderApp('/boot', context);

    await pressControl('System');

    expect(context.phone.state.lastRebootTarget).toBe('system');
  });

  test('the back button closes the confirmation without restarting', async () => {
    const { phone } = await renderApp('/boot');
    await pressControl('Recovery');

    await pressBackButton();

    expect(screen.queryByText('Restart into Recovery?')).toBeNull();
    expect(screen).toHavePathname('/boot');
    expect(phone.state.lastRebootTarget).toBeNull();
  });

  test('opens Download mode for the bootloader of a Samsung phone', async () => {
    const { phone } = await renderApp('/boot', createTestContext({ profile: 'samsung' }));

    await pressControl('Bootloader');
    await pressControl('Restart');

    expect(phone.state.lastRebootTarget).toBe('download');
  });

  test('retries a refused safe mode with root', async () => {
    const context = createTestContext();
    context.access.setRootPolicy('granted');
    await context.services.privilegeService.checkRoot();
    await renderApp('/boot', context);

    await pressControl('Safe mode');
    await pressControl('Restart');
    await pressControl('Retry with root');

    expect(context.phone.state.lastRebootTarget).toBe('safeMode');
  });
});

describe('Battery', () => {
  test('shows the deep-idle state after Force Doze', async () => {
    await renderApp('/battery');

    await pressControl('Force Doze');

    expect(screen.getByText('Deep-idle state: IDLE')).toBeOnTheScreen();
  });

  test('a double tap runs the command once', async () => {
    const { services } = await renderApp('/battery');
    const button = screen.getByRole('button', { name: 'Force Doze' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(listHistory(services)).toHaveLength(1);
  });

  test('turns Adaptive Battery off', async () => {
    await renderApp('/battery');

    await pressControl('Adaptive Battery', 'switch');

    expect(screen.getByRole('switch', { name: 'Adaptive Battery' })).not.toBeChecked();
  });

  test('reads the state again on Retry after a failed read', async () => {
    const context = createTestContext();
    context.phone.state.faultMode = 'nonzeroExit';
    await renderApp('/battery', context);
    context.phone.state.faultMode = 'succeed';

    await pressControl('Retry');

    expect(screen.getByText('Deep-idle state: ACTIVE')).toBeOnTheScreen();
  });
});
