import { fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { addFakeViews } from '../../dev/adapters/views';
import { AppProviders } from '../AppProviders';
import type { FakeBackendOptions } from './FakeBackend';
import { createSignedInDevice, type DeviceAndBackend } from './fakeDevices';
import type { TestDevice } from './TestDevice';

// Sync and SQLite update the screen on their own schedule, so tests wait with `findBy` queries
// as a user would, and React must not expect every update to be inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Renders the whole app on `device`, at the route `url`. */
export async function renderDevice(device: TestDevice, url = '/'): Promise<void> {
  const adapters = addFakeViews(device.adapters);
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders adapters={adapters} sessionService={device.sessionService}>
        {children}
      </AppProviders>
    );
  }
  await render(<ExpoRoot context={getMockContext('src/routes')} location={url} />, {
    wrapper: Wrapper,
  });
}

/** Renders the app, signed in to a fake backend that holds `rows`. */
export async function renderApp(
  options: FakeBackendOptions & { url?: string } = {},
): Promise<DeviceAndBackend> {
  const { device, backend } = await createSignedInDevice({ ...options, syncsAutomatically: true });
  await renderDevice(device, options.url);
  return { device, backend };
}

export async function restartApp(device: TestDevice, url?: string): Promise<void> {
  await screen.unmount();
  await device.restart();
  await renderDevice(device, url);
}

/** Waits for an enabled control, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(name));
}
