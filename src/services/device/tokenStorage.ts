import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStorage } from '../types';

const TOKEN_KEY = 'lusoma.token';

export const tokenStorage: TokenStorage = {
  loadToken: () => getItemAsync(TOKEN_KEY),
  saveToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY)
};
