import { fireEvent, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  pressBackButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createTestContext, listHistory } from '../support/testContext';

async function moveSlider(label, stepIndex) {
  fireEvent(screen.getByLabelText(label), 'valueChange', stepIndex);
  await advanceTime();
}

async function applyDensity(density) {
  await typeText('Density', density);
  await pressControl(/^Apply/);
}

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
