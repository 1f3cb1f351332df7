import { io } from 'socket.io-client';
import type { Network } from '@services/AppServices';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    createSocket: (token) =>
      io(apiUrl, {
        auth: { token },
        autoConnect: false,
        forceNew: true,
        transports: ['websocket'],
      }),
  };
}
