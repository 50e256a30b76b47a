export {derivePreviews, importAttachment} from './importAttachment';
export {ImportError} from './importError';
export {recognizeAttachment} from './recognizeAttachment';
