import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import type {ImageServices} from '../index';
import type {TextRecognizer} from '../textRecognizer';
import {createVisionTextRecognizer} from './visionTextRecognizer';

export function createTextRecognizer(
  imageServices: ImageServices,
): TextRecognizer {
  // Metro drops this branch from the iOS bundle, and with it 16 MB of models.
  if (Platform.OS === 'android') {
    const {
      createOnnxTextRecognizer,
    }: typeof import('../onnxTextRecognizer') = require('../onnxTextRecognizer');
    // Importing the runtime loads its native library, which would slow the app's start.
    return createOnnxTextRecognizer(imageServices, async () =>
      require('onnxruntime-react-native'),
    );
  }
  return createVisionTextRecognizer(requireNativeModule('TextRecognition'));
}
