import type { AppServices } from '@services/AppServices';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';

/** Registers the root component that the native projects start by the name in app.json. */
export function registerApp(services: AppServices): void {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
}
