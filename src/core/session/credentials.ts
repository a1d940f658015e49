import type { KeyValueStorage } from '../services/types';

export const CREDENTIALS_KEY = 'deskbell.v1.credentials';

export interface Credentials {
  token: string;
  userId: string;
}

export async function readCredentials(secureStorage: KeyValueStorage): Promise<Credentials | null> {
  return JSON.parse((await secureStorage.getItem(CREDENTIALS_KEY)) ?? 'null');
}
