module.exports = {
  dependencies: {
    // The package links ML Kit, which sends telemetry. iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
