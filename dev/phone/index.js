import '../../src/polyfills';
import { DevSettings, TurboModuleRegistry } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createFakeBilling } from '../createFakeBilling';
import { DEMO_ACCOUNTS } from '../demoAccounts';
import { signInAs } from '../signInAs';

const API_PORT = 5050;

/** The development server runs on the host that served this bundle. */
function getApiUrl() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname || 'localhost'}:${API_PORT}`;
}

const nativeServices = createNativeServices(getApiUrl());
const services = {
  ...nativeServices,
  billing: createFakeBilling(nativeServices.network, nativeServices.tokenStorage),
};

for (const { email, displayName } of DEMO_ACCOUNTS) {
  DevSettings.addMenuItem(`Demo login: ${displayName}`, async () => {
    await signInAs(services, email, displayName);
    DevSettings.reload();
  });
}

registerApp(services);
