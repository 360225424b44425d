export { NewPipelineScreen as default } from '../../../screens/pipelineEdit/NewPipelineScreen';
