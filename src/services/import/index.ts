export {
  derivePreviews,
  importAttachment,
  type ImportedFile,
} from './importAttachment';
export {ImportError, type ImportFailure} from './importError';
export {recognizeAttachment} from './recognizeAttachment';
