import * as SecureStore from 'expo-secure-store';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes items that are readable while the screen is locked', async () => {
  await nativeSecureStorage.setItem('token.1', 'jwt');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.1', 'jwt', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('does not report a failed read as a missing item', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(nativeSecureStorage.getItem('token.1')).rejects.toThrow('User interaction is not allowed');
});
