import type { ApiClient } from '../client';
import type { AccountUpdate, User } from '../types';

export const accountService = {
  async getAccount(client: ApiClient): Promise<User> {
    return (await client.get<User>('/account')).data;
  },

  async updateAccount(client: ApiClient, update: AccountUpdate): Promise<User> {
    return (await client.patch<User>('/account', update)).data;
  },

  async deleteAccount(client: ApiClient): Promise<void> {
    await client.delete('/account');
  },
};
