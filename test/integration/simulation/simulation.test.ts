import fc from 'fast-check';
import type { ApiClient } from '@api/client';
import type { SyncPage } from '@api/types';
import { resetRateLimits, SCENARIO_COUNT, SCENARIO_SEED } from '../environment';
import { findViolations } from './findViolations';
import { runScenario } from './runScenario';
import { scenario } from './steps';

const TIMEOUT_MS = 120_000 + SCENARIO_COUNT * 10_000;
/** Each scenario joins a couple, and the server limits the joins from one address. */
const SCENARIOS_PER_RATE_LIMIT = 50;

function createProperty(createDefect?: () => (apiClient: ApiClient) => void) {
  let scenarioCount = 0;
  return fc.asyncProperty(scenario, async (steps) => {
    if (scenarioCount++ % SCENARIOS_PER_RATE_LIMIT === 0) {
      resetRateLimits();
    }
    const violations = findViolations(await runScenario(steps, createDefect?.()));
    if (violations.length > 0) {
      throw new Error(violations.join('\n'));
    }
  });
}

/** Every device pulls from the latest cursor of any device, and so skips what they have pulled. */
function createSharedCursorDefect() {
  let latestCursor: string | undefined;
  return (apiClient: ApiClient) => {
    apiClient.interceptors.request.use((config) => {
      const hasCursor = config.url === '/sync' && (config.params as { since: unknown }).since;
      return hasCursor ? { ...config, params: { since: latestCursor } } : config;
    });
    apiClient.interceptors.response.use((response) => {
      latestCursor = (response.data as Partial<SyncPage>).cursor ?? latestCursor;
      return response;
    });
  };
}

test(
  `${SCENARIO_COUNT} random scenarios on three devices converge and lose no edit`,
  () =>
    fc.assert(createProperty(), {
      seed: SCENARIO_SEED,
      numRuns: SCENARIO_COUNT,
      endOnFailure: true,
    }),
  TIMEOUT_MS,
);

test('the simulation catches a broken cursor', async () => {
  const options = { seed: 1, numRuns: 25, endOnFailure: true };

  const { errorInstance } = await fc.check(createProperty(createSharedCursorDefect), options);

  expect(String(errorInstance)).toContain('differs from the server');
});
