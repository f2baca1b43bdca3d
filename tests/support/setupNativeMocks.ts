import 'react-native-gesture-handler/jestSetup';

// expo-router/testing-library installs this mock, which lacks functions that
// react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
