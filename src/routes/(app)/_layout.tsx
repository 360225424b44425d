export { AppLayout as default } from '../../navigation/AppLayout';

export const unstable_settings = { anchor: '(tabs)' };
