import { createContext } from 'react';

/** Returns false inside a tab that is not selected. It is a function, so a tab change renders nothing. */
export const VisibilityContext = createContext<() => boolean>(() => true);
VisibilityContext.displayName = 'VisibilityContext';
