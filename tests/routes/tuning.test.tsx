import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  pressBackButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { appendRecords, createTestContext, listHistory } from '../support/testContext';

async function moveSlider(label, stepIndex) {
  fireEvent(screen.getByLabelText(label), 'valueChange', stepIndex);
  await advanceTime();
}

async function applyDensity(density) {
  await typeText('Density', density);
  await pressControl(/^Apply/);
}

async function addProvider(name, hostname) {
  await pressControl('Add provider');
  await typeText('Name', name);
  await typeText('Hostname', hostname);
  await pressControl('Save');
}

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

describe('Speed', () => {
  test('refuses a preset whose size is already listed', async () => {
    await renderApp('/speed');
    await pressControl('Add preset');
    await typeText('Width', '720');
    await typeText('Height', '1600');

    await pressControl('Save');

    expect(screen.getByText('This size is already in your list.')).toBeOnTheScreen();
  });

  test('acceptance check 2: animator scale Off is written, snapshotted and recorded', async () => {
    const context = createTestContext({ scenario: 'secure-settings' });
    context.phone.state.settings.animator_duration_scale = '1.5';
    const { phone, services } = await renderApp('/speed', context);

    await moveSlider('Animator', 0);
    await pressControl('Apply 1 change');
    await pressControl('Back');
    await pressControl('History', 'tab');

    expect(phone.state.settings.animator_duration_scale).toBe('0');
    expect(
      services.snapshotStore.findSnapshot({ key: 'animator_duration_scale' }).originalValue,
    ).toBe('1.5');
    expect(
      await screen.findByLabelText(/^settings put global animator_duration_scale 0, Succeeded/),
    ).toBeOnTheScreen();
  });

  test('"All off" writes the three scales in one tap', async () => {
    const { phone } = await renderApp('/speed');

    await pressControl('All off');

    expect(phone.state.settings).toMatchObject({
      window_animation_scale: '0',
      transition_animation_scale: '0',
      animator_duration_scale: '0',
    });
  });

  test('acceptance check 3: an unconfirmed density returns to the original after 15 s', async () => {
    const { phone } = await renderApp('/speed');

    await applyDensity('400');
    expect(screen.getByText('Keep changes?')).toBeOnTheScreen();
    expect(phone.state.display.densityOverride).toBe(400);
    await advanceTime(15_000);

    expect(phone.state.display.densityOverride).toBeNull();
    expect(screen.queryByText('Keep changes?')).toBeNull();
  });

  test('the dialog survives the remount that a density change causes', async () => {
    const context = await renderApp('/speed');
    await applyDensity('400');

    screen.unmount();
    await renderApp('/', context);
    await pressControl('Keep');
    await advanceTime(20_000);

    expect(context.phone.state.display.densityOverride).toBe(400);
  });

  test('the back button reverts a pending display change', async () => {
    const { phone } = await renderApp('/speed');
    await applyDensity('400');

    await pressBackButton();

    expect(phone.state.display.densityOverride).toBeNull();
  });

  test.each(['119', '641', '4oo', ''])(
    'density %j shows an inline error and runs nothing',
    async (density) => {
      const { services } = await renderApp('/speed');

      await applyDensity(density);

      expect(screen.getByText('Enter a whole number from 120 to 640.')).toBeOnTheScreen();
      expect(listHistory(services)).toEqual([]);
    },
  );

  test('a preset applies its size with a proportional density', async () => {
    const { phone } = await renderApp('/speed');

    await pressControl('67%', 'radio');
    await pressControl('Apply 2 changes');

    expect(phone.state.display).toMatchObject({
      sizeOverride: { width: 720, height: 1600 },
      densityOverride: 280,
    });
  });

  test('field case 6: 320 × 640 at 640 dpi warns first and reverts by itself', async () => {
    const { phone } = await renderApp('/speed');
    await pressControl('Add preset');
    await typeText('Width', '320');
    await typeText('Height', '640');
    await pressControl('Save');
    await pressControl('320 × 640', 'radio');

    await applyDensity('640');
    expect(screen.getByText(/only 80 dp wide/)).toBeOnTheScreen();
    expect(phone.state.display.sizeOverride).toBeNull();
    await pressControl('Apply anyway');
    expect(phone.state.display.sizeOverride).toEqual({ width: 320, height: 640 });
    await advanceTime(15_000);

    expect(phone.state.display).toMatchObject({ sizeOverride: null, densityOverride: null });
  });

  test('shows the true density again after a refused change', async () => {
    const { phone } = await renderApp('/speed');
    phone.state.faultMode = 'refuse';

    await applyDensity('400');
    await pressControl('Close');

    expect(screen.getByLabelText('Density')).toHaveDisplayValue('420');
  });

  test('asks before leaving with unapplied edits', async () => {
    await renderApp('/');
    await pressControl(/^Speed/);
    await typeText('Density', '400');

    await pressControl('Back');

    expect(screen.getByText('Discard your edits?')).toBeOnTheScreen();
    expect(screen).toHavePathname('/speed');
  });
});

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

describe('History and Settings', () => {
  function createContextWithRecords(recordCount) {
    const context = createTestContext();
    appendRecords(context.services.historyStore, recordCount);
    return context;
  }

  test('acceptance check 12: at the limit of 500 a new command removes the oldest entry', async () => {
    const { services } = await renderApp('/battery', createContextWithRecords(500));

    await pressControl('Force Doze');

    const commands = listHistory(services).map(({ command }) => command);
    expect(commands).toHaveLength(500);
    expect([commands[0], commands[499]]).toEqual(['dumpsys deviceidle force-idle', 'echo 1']);
  });

  test('filters by text', async () => {
    await renderApp('/history', createContextWithRecords(3));

    await typeText('Search commands and output', ' ECHO 1 ');

    expect(screen.getAllByText(/^echo/)).toHaveLength(1);
  });

  test('labels a bootloader command without a result as not confirmed', async () => {
    const context = createContextWithRecords(1);
    const [record] = listHistory(context.services);
    context.services.historyStore.updateRecord({
      ...record,
      status: 'timeout',
      failureReason: 'resultUnconfirmed',
    });

    await renderApp('/history', context);

    expect(screen.getByText(/Not confirmed$/)).toBeOnTheScreen();
  });

  test('deletes one entry from its detail screen', async () => {
    await renderApp('/history', createContextWithRecords(2));

    await pressControl(/^echo 1/);
    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.getByText('1 of 500 commands')).toBeOnTheScreen();
  });

  test('clears all entries', async () => {
    await renderApp('/history', createContextWithRecords(2));

    await pressControl('Clear History');
    await pressControl('Clear all');

    expect(screen.getByText('No commands yet')).toBeOnTheScreen();
  });

  test('lowering the retention trims History', async () => {
    const { services } = await renderApp('/settings', createContextWithRecords(60));

    await pressControl('History retention');
    await typeText('Entries to keep (50 to 5000)', '50');
    await pressControl('Save');

    expect(listHistory(services)).toHaveLength(50);
  });

  test('a retention outside the range shows an inline error and saves nothing', async () => {
    const { services } = await renderApp('/settings');

    await pressControl('History retention');
    await typeText('Entries to keep (50 to 5000)', '5001');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 50 to 5000.')).toBeOnTheScreen();
    expect(services.settingsStore.getState().historyLimit).toBe(500);
  });
});
