// This import mocks Worklets, which must happen before Gesture Handler loads.
import 'expo-router/testing-library';

export { createGestureController } from 'react-native-gesture-handler/jest-utils';

// It also mocks Reanimated with shared values that reset on every render, which would end a drag.
jest.dontMock('react-native-reanimated');
