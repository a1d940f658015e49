import type { AuthResponse, CreateWorkspaceRequest } from '../../src/core/api/generated';
import { ApiClient } from '../stack/ApiClient';
import type { StackConfig } from '../stack/config';

export const SAMPLE_PASSWORD = 'deskbell-demo';

export interface SeededMember {
  id: string;
  email: string;
  api: ApiClient;
}

export async function registerUser(
  config: StackConfig,
  name: string,
  email: string,
): Promise<SeededMember> {
  const { token, user } = await new ApiClient(config.serverUrl).post<AuthResponse>(
    '/auth/register',
    { name, email, password: SAMPLE_PASSWORD },
  );
  return { id: user.id, email, api: new ApiClient(config.serverUrl, token) };
}

/** Registers Lena Hofer as the owner of a new workspace without a plan. */
export async function createOwner(config: StackConfig, email: string): Promise<SeededMember> {
  const owner = await registerUser(config, 'Lena Hofer', email);
  const workspace: CreateWorkspaceRequest = {
    name: 'Studio Lumen',
    currency: 'EUR',
    timeZone: 'Europe/Vienna',
    defaultLang: 'en',
    country: 'AT',
  };
  await owner.api.post('/workspaces', workspace);
  return owner;
}
