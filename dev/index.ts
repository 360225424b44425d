/** The browser preview's entry point: the phone app, on fakes for what a browser lacks. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { nativeAppState } from '../src/adapters/native/appState';
import { nativeDevice } from '../src/adapters/native/device';
import { nativeNetwork } from '../src/adapters/native/network';
import { nativeSqlite } from '../src/adapters/native/sqlite';
import { createApp } from '../src/App';
import { getApiBaseUrl } from '../src/config/apiBaseUrl';
import { createFakeAdapters, type FakeAdapters } from './adapters';
import { addFakeViews } from './adapters/views';

declare global {
  /** The fakes, for the browser's console and for end-to-end tests. */
  var fakeAdapters: FakeAdapters;
  /** Set by an end-to-end test before the page loads. */
  var testApiBaseUrl: string | undefined;
}

const adapters = addFakeViews({
  ...createFakeAdapters({ sqlite: nativeSqlite, transport: nativeNetwork, storage: localStorage }),
  device: nativeDevice,
});
nativeAppState.subscribe(adapters.appState.setStatus);
globalThis.fakeAdapters = adapters;

const apiBaseUrl = globalThis.testApiBaseUrl ?? getApiBaseUrl();
registerRootComponent(createApp(adapters, apiBaseUrl));
