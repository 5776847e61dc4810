import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { ServicesProvider } from '@/providers/ServicesProvider';

import { createTestContext } from './testContext';

/** Runs the timers and promises that fall due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on fake timers. Pass a context to arrange the phone first. */
export async function renderApp(initialUrl, context = createTestContext()) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider services={context.services}>{children}</ServicesProvider>
    ),
  });
  await advanceTime();
  await advanceTime();
  return context;
}

/** Presses the one control that has this accessible name, and lets its effects run. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Emits the event that Android sends for its back button. */
export async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
  await advanceTime();
}
