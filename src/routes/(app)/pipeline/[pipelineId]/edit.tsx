export { PipelineEditScreen as default } from '../../../../screens/pipelineEdit/PipelineEditScreen';
