export { TaskScreen as default } from '../../../screens/taskEdit/TaskScreen';
