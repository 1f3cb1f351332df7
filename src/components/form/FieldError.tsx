import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { useAnnouncement } from '@hooks/useAnnouncement';

/** The views of the errors that a form currently shows, so that it can scroll to the first. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <ErrorAnchor>
      <AppText role="alert" variant="caption" color="error">
        {message}
      </AppText>
    </ErrorAnchor>
  );
}

/** Marks `children` as an error that a refused save scrolls to. */
export function ErrorAnchor({ children }: { children: ReactNode }): ReactNode {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (view) {
      errorViews?.add(view);
      return () => void errorViews?.delete(view);
    }
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
