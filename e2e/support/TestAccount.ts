import { randomUUID } from 'node:crypto';
import type { components } from '@api/schema';
import type { Invite, User } from '@api/types';
import { sortBy } from '@domain/collections';
import type { RecordOf, RecordType, SyncRecord } from '@domain/records';
import { API_URL } from './settings';

type Schemas = components['schemas'];

const MAX_BATCH_SIZE = 500;

/** A user of the real server, for arranging and inspecting data over HTTP. */
export class TestAccount {
  private constructor(
    readonly token: string,
    public user: User,
  ) {}

  static async create(
    displayName: string,
    email = `${randomUUID()}@example.com`,
  ): Promise<TestAccount> {
    const { token, user } = await sendRequest<{ token: string; user: User }>(
      '',
      'POST',
      '/dev/sessions',
      {
        email,
        displayName,
      },
    );
    return new TestAccount(token, user);
  }

  /** Creates Aoi, the patient, linked with Ren. */
  static async createCouple(): Promise<{ patient: TestAccount; partner: TestAccount }> {
    const patient = await TestAccount.create('Aoi');
    const partner = await TestAccount.create('Ren');
    await partner.joinCouple((await patient.createInvite()).code);
    return { patient, partner };
  }

  sendRequest<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    return sendRequest(this.token, method, path, body);
  }

  createInvite(): Promise<Invite> {
    return this.sendRequest('POST', '/invites', { inviterRole: 'patient' });
  }

  async joinCouple(code: string): Promise<void> {
    this.user = await this.sendRequest('POST', `/invites/${code}/join`, { soloData: 'bring' });
  }

  /** Writes `records`, parents first. */
  async writeRecords(records: readonly SyncRecord[]): Promise<void> {
    for (let index = 0; index < records.length; index += MAX_BATCH_SIZE) {
      const mutations = records.slice(index, index + MAX_BATCH_SIZE).map((record) => ({
        operation: 'upsert',
        recordType: record.recordType,
        id: record.id,
        record: { ...record, updatedAt: new Date().toISOString() },
      }));
      const { results } = await this.sendRequest<{ results: { error: unknown }[] }>(
        'POST',
        '/records/batch',
        {
          coupleId: this.user.coupleId,
          mutations,
        },
      );
      const failure = results.find((result) => result.error);
      if (failure) {
        throw new Error(`The server refused a record: ${JSON.stringify(failure.error)}`);
      }
    }
  }

  /** Reads the first sync page only, in the order of writing. */
  async getAllRecords(): Promise<SyncRecord[]> {
    const { records } = await this.sendRequest<Schemas['SyncPage']>('GET', '/sync');
    return sortBy(records, (record) => record.revision);
  }

  async getRecords<Type extends RecordType>(recordType: Type): Promise<RecordOf<Type>[]> {
    const records = await this.getAllRecords();
    return records.filter((record): record is RecordOf<Type> => record.recordType === recordType);
  }
}

async function sendRequest<Body>(
  token: string,
  method: string,
  path: string,
  body: unknown,
): Promise<Body> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}
