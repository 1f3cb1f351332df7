import type {
  BatchMutation,
  BatchRequest,
  BatchResponse,
  BatchResult,
  InviteRequest,
  JoinRequest,
  SignInCodeRequest,
  SignInRequest,
  SignInResponse,
  SyncPage,
  User,
} from '@api/types';
import type { RecordType, SyncRecord } from '@domain/records';
import { HttpError } from './HttpError';
import type { ServerState } from './ServerState';

export interface HttpRequest {
  method: string;
  path: string;
  query: Record<string, string | null | undefined>;
  token: string;
  body: unknown;
}

/** Returns the response body, or undefined for a 204. Throws an `HttpError` otherwise. */
export function routeRequest(state: ServerState, request: HttpRequest): unknown {
  const { method, path, query, token, body } = request;
  if (path === '/auth/request') {
    return createSignInCode(state, body as SignInCodeRequest);
  }
  if (path === '/auth/verify') {
    return verifySignInCode(state, body as SignInRequest);
  }
  const user = state.userByToken.get(token);
  if (!user) {
    throw new HttpError('unauthorized');
  }

  const [, , parameter = '', id = ''] = path.split('/').map(decodeURIComponent);
  const target = { recordType: parameter as RecordType, id };
  const route = path
    .replace(/^\/invites\/[^/]+/, '/invites/:code')
    .replace(/^\/push-tokens\/.+/, '/push-tokens/:id')
    .replace(/^\/records\/.+\/.+/, '/records/:type/:id');

  switch (`${method} ${route}`) {
    case 'POST /auth/sign-out':
      state.userByToken.delete(token);
      return;
    case 'POST /auth/sign-out-others':
      return state.revokeSessions(user, token);
    case 'GET /account':
      return user;
    case 'PATCH /account':
      return Object.assign(user, body);
    case 'DELETE /account':
      return state.deleteUser(user);
    case 'GET /sync':
      return readSyncPage(state, user, query.since ?? null);
    case 'POST /records/batch':
      return applyBatch(state, user, body as BatchRequest);
    case 'PUT /records/:type/:id':
      requireCouple(user, query.coupleId);
      return applyMutation(state, user, { ...target, operation: 'upsert', record: { ...(body as object) } });
    case 'DELETE /records/:type/:id':
      requireCouple(user, query.coupleId);
      applyMutation(state, user, { ...target, operation: 'delete', updatedAt: query.updatedAt ?? '' });
      return;
    case 'POST /invites':
      return state.createInvite(user, (body as InviteRequest).inviterRole);
    case 'DELETE /invites':
      return state.cancelInvite(user);
    case 'GET /invites/:code':
      return state.previewInvite(user, parameter);
    case 'POST /invites/:code/join':
      state.joinCouple(user, parameter, (body as JoinRequest).soloData);
      return user;
    case 'GET /couple':
      return state.getCouple(user);
    case 'POST /couple/unlink':
      state.unlinkCouple(user);
      return user;
    case 'POST /couple/hand-over':
      state.handOverPatientRole(user);
      return state.getCouple(user);
    case 'PUT /push-tokens/:id':
      return;
    default:
      throw new HttpError('not_found');
  }
}

function createSignInCode(state: ServerState, { email }: SignInCodeRequest): void {
  const previousCode = Number(state.signInCodeByEmail.get(email) ?? 123_455);
  state.signInCodeByEmail.set(email, String(previousCode + 1));
}

function verifySignInCode(state: ServerState, { email, code }: SignInRequest): SignInResponse {
  if (state.signInCodeByEmail.get(email) !== code) {
    throw new HttpError('invalid_code');
  }
  state.signInCodeByEmail.delete(email);
  const user =
    [...state.users.values()].find((candidate) => candidate.email === email) ??
    state.createUser({ email });
  return { token: state.createSession(user), user };
}

function readSyncPage(state: ServerState, user: User, cursor: string | null): SyncPage {
  const [coupleId, since] = cursor?.split('.') ?? [user.coupleId, 0];
  const isCursorReset = coupleId !== user.coupleId;
  const { records } = state.getCoupleRow(user);
  const { revision, ...page } = records.readPage(isCursorReset ? 0 : Number(since));
  return {
    ...page,
    cursor: `${user.coupleId}.${revision}`,
    isCursorReset,
    couple: state.getCouple(user),
    user,
    serverTime: state.clock.getNow().toISOString(),
  };
}

function applyBatch(state: ServerState, user: User, batch: BatchRequest): BatchResponse {
  requireCouple(user, batch.coupleId);
  const results = batch.mutations.map((mutation): BatchResult => {
    try {
      return { record: applyMutation(state, user, mutation), error: null };
    } catch (error) {
      if (error instanceof HttpError) {
        return { record: null, error: error.body };
      }
      throw error;
    }
  });
  return { results };
}

function applyMutation(state: ServerState, user: User, mutation: BatchMutation): SyncRecord | null {
  return state.getCoupleRow(user).records.applyMutation(mutation, user.id, state.clock.getNow());
}

function requireCouple(user: User, coupleId: string | null | undefined): void {
  if (coupleId !== user.coupleId) {
    throw new HttpError('couple_changed');
  }
}
