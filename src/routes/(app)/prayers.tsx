export { PrayersScreen as default } from '../../screens/prayers/PrayersScreen';
