export { RedirectToToday as default } from '../navigation/RedirectToToday';
