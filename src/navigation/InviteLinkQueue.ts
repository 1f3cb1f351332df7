import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { KeyValueStorage, Unsubscribe } from '@services/AppServices';
import type { MainStackParamList } from './types';

const SCHEME_PREFIX = 'tomoni://';
const INVITE_URL_PREFIX = `${SCHEME_PREFIX}join/`;
const STORAGE_KEY = 'pendingInviteUrl';

/**
 * Delivers each invite link to React Navigation once. A link that arrives before sign-in waits in
 * storage, because the system may end the app while the user reads the sign-in email.
 */
export class InviteLinkQueue {
  readonly linking: LinkingOptions<MainStackParamList> = {
    prefixes: [SCHEME_PREFIX],
    config: { initialRouteName: 'Tabs', screens: { Join: 'join/:code?' } },
    // A storage failure must not keep the navigator from starting.
    getInitialURL: () => this.takePendingUrl().catch(() => null),
    subscribe: (listener) => {
      this.listener = listener;
      return () => (this.listener = null);
    },
  };

  private listener: ((url: string) => void) | null = null;
  private pendingWrite = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  start(): Unsubscribe {
    this.pendingWrite = Linking.getInitialURL().then((url) => this.storeUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (this.listener && url.startsWith(INVITE_URL_PREFIX)) {
        this.listener(url);
      } else {
        this.pendingWrite = this.storeUrl(url);
      }
    });
    return () => subscription.remove();
  }

  private async storeUrl(url: string | null | undefined): Promise<void> {
    if (url?.startsWith(INVITE_URL_PREFIX)) {
      await this.storage.setMany({ [STORAGE_KEY]: url });
    }
  }

  private async takePendingUrl(): Promise<string | null> {
    await this.pendingWrite;
    const url = (await this.storage.getMany([STORAGE_KEY]))[STORAGE_KEY] ?? null;
    if (url !== null) {
      await this.storage.removeMany([STORAGE_KEY]);
    }
    return url;
  }
}
