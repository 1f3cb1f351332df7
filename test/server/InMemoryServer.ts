import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Couple, ErrorBody, Invite, User } from '@api/types';
import { deleteRecord, upsertRecord } from '@domain/recordEffects';
import type { RecordIdentity, RecordOf, RecordType, Role, SyncRecord } from '@domain/records';
import type { Network } from '@services/AppServices';
import { advancePast } from '@sync/mutations';
import { FakeClock } from '../fakes/FakeClock';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { HttpError } from './HttpError';
import { InMemorySocket } from './InMemorySocket';
import { routeRequest, type HttpRequest } from './routes';
import { ServerState } from './ServerState';

interface Failure {
  status: number;
  /** Without a code, the body is a proxy's HTML page. */
  code?: ErrorBody['code'];
  /** Defaults to every request. */
  matches?: (request: HttpRequest) => boolean;
}

/** The API's routes and change events in the test's process, with methods to arrange its data. */
export class InMemoryServer {
  readonly clock: FakeClock;
  readonly requests: HttpRequest[] = [];
  private readonly state: ServerState;
  private readonly sockets: InMemorySocket[] = [];
  private failure: Failure | null = null;
  private areSocketsEnabled = true;

  constructor({ now }: { now?: Date | string } = {}) {
    this.clock = new FakeClock(now);
    this.state = new ServerState(this.clock);
  }

  createNetwork(connectivity = new FakeConnectivity()): Network {
    return {
      apiUrl: 'https://tomoni.test',
      httpAdapter: (config) =>
        connectivity.isOnline
          ? this.handleRequest(config)
          : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
      createSocket: (token) => {
        const socket = new InMemorySocket(
          token,
          () => connectivity.isOnline && this.areSocketsEnabled && this.state.userByToken.has(token),
        );
        connectivity.subscribe(() => socket.updateConnection());
        this.sockets.push(socket);
        return socket;
      },
    };
  }

  /** The returned object stays current, for example its `coupleId`. */
  createUser(fields: Partial<Omit<User, 'coupleId'>> = {}): User {
    return this.state.createUser({ displayName: 'Aoi', ...fields });
  }

  createSession(user: User): string {
    return this.state.createSession(user);
  }

  createInvite(inviter: User, inviterRole: Role = 'patient'): Invite {
    return this.state.createInvite(inviter, inviterRole);
  }

  linkUsers(patient: User, partner: User): void {
    this.state.joinCouple(partner, this.createInvite(patient).code, 'bring');
    this.notifySockets();
  }

  unlinkUser(user: User): void {
    this.state.unlinkCouple(user);
    this.notifySockets();
  }

  /** Writes as `user` at the server's time, or just after the record's previous write. */
  writeRecords(user: User, records: readonly SyncRecord[]): void {
    const table = this.state.getCoupleRow(user).records;
    const now = this.clock.getNow().toISOString();
    for (const record of records) {
      const previous = table.getRecord(record.recordType, record.id);
      const updatedAt = previous ? advancePast(now, previous.updatedAt) : now;
      upsertRecord(table, { ...record, updatedAt, updatedBy: user.id });
    }
    this.notifySockets();
  }

  deleteRecord(user: User, identity: RecordIdentity): void {
    deleteRecord(this.state.getCoupleRow(user).records, identity);
    this.notifySockets();
  }

  getRecords<Type extends RecordType>(user: User, recordType: Type): readonly RecordOf<Type>[] {
    return this.state.getCoupleRow(user).records.getRecords(recordType);
  }

  getCouple(user: User): Couple {
    return this.state.getCouple(user);
  }

  findUser(email: string): User | undefined {
    return [...this.state.users.values()].find((user) => user.email === email);
  }

  getSignInCode(email: string): string {
    const code = this.state.signInCodeByEmail.get(email);
    if (!code) {
      throw new Error(`No sign-in code is pending for ${email}.`);
    }
    return code;
  }

  setPaidTier(
    user: Pick<User, 'coupleId'>,
    proActive: boolean,
    proUntil: string | null = null,
  ): void {
    Object.assign(this.state.getCoupleRow(user), { proActive, proUntil });
    this.notifySockets();
  }

  revokeSessions(user: User): void {
    this.state.revokeSessions(user);
    this.notifySockets();
  }

  /** Fails requests until `stopFailingRequests`. */
  failRequests(status: number, options: Omit<Failure, 'status'> = {}): void {
    this.failure = { status, ...options };
  }

  stopFailingRequests(): void {
    this.failure = null;
  }

  setSocketsEnabled(areSocketsEnabled: boolean): void {
    this.areSocketsEnabled = areSocketsEnabled;
    this.sockets.forEach((socket) => socket.updateConnection());
  }

  sendSocketEvent(user: User, eventName: string, ...payload: unknown[]): void {
    this.sockets
      .filter(({ token }) => this.state.userByToken.get(token)?.id === user.id)
      .forEach((socket) => socket.sendEvent(eventName, ...payload));
  }

  private handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: HttpRequest = {
      method: config.method?.toUpperCase() ?? 'GET',
      path: config.url ?? '',
      query: { ...(config.params as HttpRequest['query']) },
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    };
    this.requests.push(request);
    const response = { ...this.createResponse(request), statusText: '', headers: {}, config };
    return response.status < 400
      ? Promise.resolve(response)
      : Promise.reject(new AxiosError(`HTTP ${response.status}`, undefined, config, null, response));
  }

  private createResponse(request: HttpRequest): { status: number; data: string } {
    if (this.failure && (this.failure.matches?.(request) ?? true)) {
      const { status, code } = this.failure;
      return { status, data: code ? JSON.stringify(new HttpError(code).body) : '<html></html>' };
    }
    try {
      const body = routeRequest(this.state, request);
      if (request.method !== 'GET') {
        this.notifySockets();
      }
      return body ? { status: 200, data: JSON.stringify(body) } : { status: 204, data: '' };
    } catch (error) {
      if (error instanceof HttpError) {
        return { status: error.status, data: JSON.stringify(error.body) };
      }
      throw error;
    }
  }

  /** Tells every socket, of any couple: a needless event causes only an empty pull. */
  private notifySockets(): void {
    for (const socket of this.sockets) {
      socket.updateConnection();
      socket.sendEvent('changed');
    }
  }
}
