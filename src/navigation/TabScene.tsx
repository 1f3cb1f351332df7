import { useNavigationState } from '@react-navigation/native';
import {
  useDeferredValue,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { RenderQueue, RenderQueueContext } from '@context/RenderQueue';

/**
 * Mounts and updates a tab that is not selected in background renders, which any tap interrupts.
 * The launch and a save do not wait for the tab, and it is ready when the user opens it.
 */
export function TabScene({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactNode {
  // Unlike focus, the selection lasts under an editor, whose save must show as soon as it closes.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const hasBackgroundRendered = useDeferredValue(true, false);
  const [renderQueue] = useState(() => new RenderQueue());
  const [isMounted, setIsMounted] = useState(isSelected);
  if (!isMounted && (hasBackgroundRendered || isSelected)) {
    setIsMounted(true);
  }

  useLayoutEffect(() => {
    renderQueue.setHidden(!isSelected);
    return () => renderQueue.setHidden(false);
  }, [isSelected, renderQueue]);

  return isMounted && <RenderQueueContext value={renderQueue}>{children}</RenderQueueContext>;
}
