import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  (addEventListener as jest.Mock).mockImplementation((handleState: (state: object) => void) =>
    handleState({ isConnected }),
  );

  createConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("disables NetInfo's request to a third party", () => {
  createConnectivity();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
