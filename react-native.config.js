module.exports = {
  dependencies: {
    // iOS recognizes text with Apple Vision, so ONNX Runtime is linked on Android only.
    'onnxruntime-react-native': {platforms: {ios: null}},
  },
};
