import { useIsFocused, type NavigationState } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { VisibilityContext } from '@context/VisibilityContext';

interface TabSceneProps extends PropsWithChildren {
  routeKey: string;
  navigation: { getState: () => NavigationState };
}

/**
 * Mounts a tab that is not selected in a background render, which any tap interrupts. The launch
 * does not wait for it, and the tab is ready by the time that it is first opened.
 */
export function TabScene({ routeKey, navigation, children }: TabSceneProps): ReactNode {
  const isSelected = useCallback(() => {
    const { routes, index } = navigation.getState();
    return routes[index]?.key === routeKey;
  }, [navigation, routeKey]);
  const isFocused = useIsFocused();
  const isBackgroundRender = useDeferredValue(true, false);
  const [isMounted, setIsMounted] = useState(false);
  if (!isMounted && (isBackgroundRender || isFocused)) {
    setIsMounted(true);
  }
  return isMounted && <VisibilityContext value={isSelected}>{children}</VisibilityContext>;
}
