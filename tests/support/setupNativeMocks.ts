import 'react-native-gesture-handler/jestSetup';

import { ScrollView } from 'react-native';

// expo-router/testing-library installs this mock, which lacks functions that
// react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The preset's ScrollView has no native view tag, which Reanimated's useScrollOffset requires.
ScrollView.prototype.getScrollableNode = () => 1;
