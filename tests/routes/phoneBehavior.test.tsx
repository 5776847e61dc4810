import { performAndroidHapticsAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 40, bottom: 24, left: 30, right: 0 }),
}));

/** The value of `property` on the nearest ancestor that sets it. */
function findAncestorStyle(element, property) {
  return (
    element &&
    (StyleSheet.flatten(element.props.style)?.[property] ??
      findAncestorStyle(element.parent, property))
  );
}

function listAncestorStyles(element) {
  return element
    ? [StyleSheet.flatten(element.props.style), ...listAncestorStyles(element.parent)]
    : [];
}

test('a stack screen stays clear of the status bar, the navigation bar and a cutout', async () => {
  await renderApp('/boot');

  expect(listAncestorStyles(screen.getByText('Boot'))).toContainEqual(
    expect.objectContaining({ paddingTop: 40, paddingBottom: 24, paddingLeft: 30 }),
  );
});

test('the buttons of a sheet stay clear of the navigation bar', async () => {
  await renderApp('/boot');

  await pressControl('Recovery');

  expect(findAncestorStyle(screen.getByText('Cancel'), 'paddingBottom')).toBeGreaterThan(24);
});

test('the keyboard pushes a form sheet and its Save button up', async () => {
  await renderApp('/dns');
  await pressControl('Add provider');
  const layoutEvent = {
    persist: () => {},
    nativeEvent: { layout: { x: 0, y: 0, width: 412, height: 900 } },
  };
  fireEvent(screen.UNSAFE_getByType(KeyboardAvoidingView).children[0], 'layout', layoutEvent);

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 600, height: 300 } }),
  );
  await advanceTime();

  expect(listAncestorStyles(screen.getByText('Save'))).toContainEqual(
    expect.objectContaining({ paddingBottom: 300 }),
  );
});

test('a hostname field has the URL keyboard and no autocorrect', async () => {
  await renderApp('/dns');

  await pressControl('Add provider');

  expect(screen.getByLabelText('Hostname').props).toMatchObject({
    inputMode: 'url',
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});

test('at 200% font scale a tile is too wide to share a line on a 412 dp screen', async () => {
  const originalWindow = Dimensions.get('window');
  await renderApp('/boot');

  await act(async () =>
    Dimensions.set({ window: { ...originalWindow, width: 412, fontScale: 2 } }),
  );

  expect(findAncestorStyle(screen.getByText('Recovery'), 'minWidth')).toBeGreaterThan(412 / 2);
  await act(async () => Dimensions.set({ window: originalWindow }));
});

test('reads the system again on return to the foreground', async () => {
  const { phone } = await renderApp('/dns');
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
  await act(async () => handleAppState('background'));
  phone.state.settings.private_dns_mode = 'off';

  await act(async () => handleAppState('active'));

  expect(await screen.findByText('Private DNS is off')).toBeOnTheScreen();
});

test.each([
  [true, true],
  [false, false],
])('with haptics %s, a tab press gives feedback: %s', async (haptics, expectsFeedback) => {
  const context = createTestContext();
  context.services.settingsStore.setState({ haptics });
  await renderApp('/', context);
  jest.mocked(performAndroidHapticsAsync).mockClear();

  await pressControl('History', 'tab');

  expect(jest.mocked(performAndroidHapticsAsync).mock.calls.length > 0).toBe(expectsFeedback);
});

test('offers Retry after a render error', async () => {
  const context = createTestContext();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getDeviceInfo = jest
    .spyOn(context.ports.deviceInfo, 'getDeviceInfo')
    .mockImplementation(() => {
      throw new Error('deviceInfo is unavailable');
    });
  await renderApp('/', context);
  getDeviceInfo.mockRestore();

  await pressControl('Retry');

  expect(await screen.findByText('Tools')).toBeOnTheScreen();
  consoleError.mockRestore();
});
