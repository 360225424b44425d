export { ImportContactsScreen as default } from '../../screens/importContacts/ImportContactsScreen';
