import { initializeI18n } from '../i18n';
import { setTimeZone } from './timeZone';

// The first test of a file also compiles the modules that it loads.
jest.setTimeout(120_000);

setTimeZone('UTC');
beforeEach(() => {
  setTimeZone('UTC');
  initializeI18n(['en-US']);
});
