import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// With reduced motion, no animation frame updates a component after its test has ended.
beforeEach(() => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
});
