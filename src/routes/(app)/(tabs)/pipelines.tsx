export { PipelinesScreen as default } from '../../../screens/pipelines/PipelinesScreen';
