export { PersonEditScreen as default } from '../../../../screens/personEdit/PersonEditScreen';
