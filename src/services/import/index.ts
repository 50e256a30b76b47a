export {importAttachment} from './importAttachment';
export {ImportError} from './importError';
export {derivePreviews} from './previews';
export {recognizeAttachment} from './recognizeAttachment';
