export { ClassificationsScreen as default } from '../../../../screens/classifications/ClassificationsScreen';
