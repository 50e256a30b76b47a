module.exports = {
  dependencies: {
    // iOS recognizes text with Apple Vision, so ONNX Runtime is linked on Android only.
    'onnxruntime-react-native': {platforms: {ios: null}},
    // Its iOS side needs the share extension to open the app, which iOS forbids. targets/share queues shares instead.
    'react-native-receive-sharing-intent': {platforms: {ios: null}},
  },
};
