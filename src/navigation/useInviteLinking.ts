import type { LinkingOptions } from '@react-navigation/native';
import type { MainStackParamList } from './types';

const LINKING: LinkingOptions<MainStackParamList> = {
  prefixes: ['tomoni://'],
  filter: (url) => url.startsWith('tomoni://join/'),
  config: { initialRouteName: 'Tabs', screens: { Join: 'join/:code?' } },
};

export function useInviteLinking(): LinkingOptions<MainStackParamList> {
  return LINKING;
}
