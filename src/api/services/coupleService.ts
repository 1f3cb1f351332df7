import type { ApiClient } from '../client';
import type { Couple, User } from '../types';

export const coupleService = {
  async getCouple(client: ApiClient): Promise<Couple> {
    return (await client.get<Couple>('/couple')).data;
  },

  async unlinkCouple(client: ApiClient): Promise<User> {
    return (await client.post<User>('/couple/unlink')).data;
  },

  async handOverPatientRole(client: ApiClient): Promise<Couple> {
    return (await client.post<Couple>('/couple/hand-over')).data;
  },
};
