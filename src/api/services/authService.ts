import type { ApiClient } from '../client';
import type { SignInCodeRequest, SignInRequest, SignInResponse } from '../types';

export const authService = {
  async requestSignInCode(client: ApiClient, request: SignInCodeRequest): Promise<void> {
    await client.post('/auth/request', request);
  },

  async verifySignInCode(client: ApiClient, request: SignInRequest): Promise<SignInResponse> {
    return (await client.post<SignInResponse>('/auth/verify', request)).data;
  },

  async signOut(client: ApiClient): Promise<void> {
    await client.post('/auth/sign-out');
  },

  async signOutOtherPhones(client: ApiClient): Promise<void> {
    await client.post('/auth/sign-out-others');
  },
};
