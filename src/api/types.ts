import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Couple = Schemas['Couple'];
export type Member = Schemas['Member'];
export type Invite = Schemas['Invite'];
export type InvitePreview = Schemas['InvitePreview'];
export type SyncPage = Schemas['SyncPage'];
export type Tombstone = Schemas['Tombstone'];
export type ErrorBody = Schemas['ApiError'];

export type SignInCodeRequest = Schemas['CodeRequest'];
export type SignInRequest = Schemas['CodeVerification'];
export type SignInResponse = Schemas['SignInResponse'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type InviteRequest = Schemas['InviteRequest'];
export type JoinRequest = Schemas['JoinRequest'];
export type BatchRequest = Schemas['BatchRequest'];
export type BatchResponse = Schemas['BatchResponse'];
export type BatchMutation = BatchRequest['mutations'][number];
export type BatchResult = Schemas['MutationResult'];
