import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { signInAs } from '../signInAs';
import { DesktopFrame } from './frame/DesktopFrame';
import { NotificationTray } from './frame/NotificationTray';
import { createBrowserServices } from './services/createBrowserServices';

/** From this width the page shows the app in a phone-sized iframe, which loads this same entry. */
const DESKTOP_MIN_WIDTH = 800;

async function startPreview(container: HTMLElement): Promise<void> {
  const services = createBrowserServices();

  // `?login=<email>&name=<display name>` enters the app signed in; `name` is optional.
  const query = new URLSearchParams(location.search);
  const email = query.get('login');
  if (email) {
    await signInAs(services, email, query.get('name'));
    history.replaceState(null, '', location.pathname);
  }

  createRoot(container).render(
    innerWidth >= DESKTOP_MIN_WIDTH ? (
      <DesktopFrame appUrl={location.href} />
    ) : (
      <>
        <App services={services} />
        <NotificationTray />
      </>
    ),
  );
}

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root".');
}
await startPreview(container);
