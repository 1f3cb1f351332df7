import type { KeyValueStorage, TokenStorage } from '@services/AppServices';

const MAX_BATCH_SIZE = 998;
const MAX_VALUE_BYTES = 1_000_000;

/** Enforces AsyncStorage's limits. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  writtenByteCount = 0;
  private isFailing = false;

  /** While failing, every read and write rejects. */
  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }

  async getAllKeys(): Promise<string[]> {
    await this.beginBatch([]);
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.beginBatch(keys);
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.beginBatch(Object.keys(entries));
    const byteCounts = Object.values(entries).map(countUtf8Bytes);
    if (byteCounts.some((byteCount) => byteCount > MAX_VALUE_BYTES)) {
      throw new Error(`A value exceeds ${MAX_VALUE_BYTES} bytes.`);
    }
    this.writtenByteCount += byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.beginBatch(keys);
    keys.forEach((key) => this.values.delete(key));
  }

  private beginBatch(keys: string[]): Promise<void> {
    if (keys.length > MAX_BATCH_SIZE) {
      return Promise.reject(new Error(`${keys.length} keys exceed ${MAX_BATCH_SIZE} a batch.`));
    }
    return this.isFailing ? Promise.reject(new Error('Storage is failing.')) : Promise.resolve();
  }
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  getToken(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  setToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  removeToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
