import { QueryClient } from '@tanstack/react-query';

/** `networkMode: 'always'` makes a request fail while offline, where the default would pause it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
