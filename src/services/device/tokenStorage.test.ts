import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store');

test('the token is saved, loaded and deleted under one SecureStore key', async () => {
  await tokenStorage.saveToken('secret');
  await tokenStorage.loadToken();
  await tokenStorage.deleteToken();

  expect([setItemAsync, getItemAsync, deleteItemAsync].map(({ mock }) => mock.lastCall)).toEqual([
    ['lusoma.token', 'secret'],
    ['lusoma.token'],
    ['lusoma.token']
  ]);
});
