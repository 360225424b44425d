import { Redirect } from 'expo-router';
import { hrefs } from './hrefs';

export function RedirectToToday() {
  return <Redirect href={hrefs.today} />;
}
