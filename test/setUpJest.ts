import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules, VirtualizedList } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// A list updates its render window on a timer, which can fire outside act(). Jest has no layout,
// so that update changes nothing, and this period is longer than any test.
Object.assign(VirtualizedList, { defaultProps: { updateCellsBatchingPeriod: 600_000 } });

beforeEach(() => {
  // With reduced motion, no animation frame updates a component after its test has ended.
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  // The preset ends each native animation on a timer, after which the tab navigator sets state.
  jest.spyOn(NativeModules.NativeAnimatedModule, 'startAnimatingNode').mockImplementation(() => {});
});
