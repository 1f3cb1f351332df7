import type { PropsWithChildren, ReactNode } from 'react';
import { SyncBanner } from './SyncBanner';
import { Screen } from './ui/Screen';
import { StackHeader, type StackHeaderProps } from './ui/StackHeader';

interface StackPageProps extends StackHeaderProps, PropsWithChildren {
  footer?: ReactNode;
  isScrollable?: boolean;
}

/** The frame of a signed-in screen that has a Back button. */
export function StackPage({ title, subtitle, action, ...screenProps }: StackPageProps): ReactNode {
  const header = (
    <>
      <StackHeader title={title} subtitle={subtitle} action={action} />
      <SyncBanner />
    </>
  );
  return <Screen {...screenProps} header={header} />;
}
