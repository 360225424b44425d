import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { nativeAdapters } from './src/adapters/native';
import { App } from './src/App';
import { getApiBaseUrl } from './src/config/apiBaseUrl';

const apiBaseUrl = getApiBaseUrl();
registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiBaseUrl }));
