export { NoMembershipScreen as default } from '../screens/noMembership/NoMembershipScreen';
