import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '@i18n/i18n';
import { useLanguage } from '@hooks/useLanguage';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = useLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return children;
}
