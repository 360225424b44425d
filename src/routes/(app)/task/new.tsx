export { NewTaskScreen as default } from '../../../screens/taskEdit/NewTaskScreen';
