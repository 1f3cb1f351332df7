import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn().mockResolvedValue({ password: 'stored-token' }),
  setGenericPassword: jest.fn(),
}));

test('stores the token for this device only, readable after the first unlock', async () => {
  await keychainTokenStorage.setToken('new-token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'new-token',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});

test('reads the stored token', async () => {
  expect(await keychainTokenStorage.getToken()).toBe('stored-token');
});

test('returns null when the keychain has no entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await keychainTokenStorage.getToken()).toBeNull();
});
