import { router } from 'expo-router';
import { hrefs } from './hrefs';

/** Goes back, or to Today when a link opened the app on this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(hrefs.today);
}
