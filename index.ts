import { registerRootComponent } from 'expo';
import { nativeAdapters } from './src/adapters/native';
import { createApp } from './src/App';
import { getApiBaseUrl } from './src/config/apiBaseUrl';

registerRootComponent(createApp(nativeAdapters, getApiBaseUrl()));
