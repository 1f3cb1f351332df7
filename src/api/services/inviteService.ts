import type { ApiClient } from '../client';
import type { Invite, InvitePreview, InviteRequest, JoinRequest, User } from '../types';

export const inviteService = {
  async createInvite(client: ApiClient, request: InviteRequest): Promise<Invite> {
    return (await client.post<Invite>('/invites', request)).data;
  },

  async cancelInvite(client: ApiClient): Promise<void> {
    await client.delete('/invites');
  },

  async getInvitePreview(client: ApiClient, code: string): Promise<InvitePreview> {
    return (await client.get<InvitePreview>(`/invites/${encodeURIComponent(code)}`)).data;
  },

  async joinCouple(client: ApiClient, code: string, request: JoinRequest): Promise<User> {
    return (await client.post<User>(`/invites/${encodeURIComponent(code)}/join`, request)).data;
  },
};
