import type { ApiClient } from '../client';

export const pushTokenService = {
  async registerPushToken(client: ApiClient, pushToken: string): Promise<void> {
    await client.put(`/push-tokens/${pushToken}`);
  },
};
