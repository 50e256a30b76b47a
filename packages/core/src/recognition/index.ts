export {
  fitBox,
  getArea,
  getDirection,
  getScaleForArea,
  scaleSize,
} from './geometry';
export {loadModels, type OnnxRuntime, type RecognitionModels} from './models';
export {recognizeImage} from './recognizeImage';
export {formatRows} from './rows';
export * from './types';
