import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when another screen comes to the front, as after a tap on a notification. */
export function useRouteChange(onChange: () => void): void {
  const container = useContext(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const initialKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== initialKey) {
        handleChange();
      }
    });
  }, [container]);
}
