import type { ReactElement } from 'react';
import { DEMO_ACCOUNTS } from '../../demoAccounts';
import { SignInCodeList } from './SignInCodeList';

const PHONE_FRAME_NAME = 'phone';

/** An iframe gives the app a real phone-sized window, which `Dimensions` and `Modal` depend on. */
export function DesktopFrame({ appUrl }: { appUrl: string }): ReactElement {
  return (
    <main className="desktop">
      <iframe className="phone" name={PHONE_FRAME_NAME} title="Tomoni" src={appUrl} />
      <aside className="panel">
        <h1>Tomoni preview</h1>
        <p>
          The phone app, running in a browser for development. To be both partners, open this page
          in a private window too.
        </p>
        <h2>Demo logins (fictional data)</h2>
        {DEMO_ACCOUNTS.map(({ email, displayName, description }) => (
          <a key={email} className="card" href={`/?login=${email}`} target={PHONE_FRAME_NAME}>
            <strong>Sign in as {displayName}</strong>
            <span>{description}</span>
          </a>
        ))}
        <h2>Emailed codes</h2>
        <SignInCodeList />
      </aside>
    </main>
  );
}
