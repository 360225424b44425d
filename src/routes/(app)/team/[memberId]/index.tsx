export { MemberScreen as default } from '../../../../screens/team/MemberScreen';
