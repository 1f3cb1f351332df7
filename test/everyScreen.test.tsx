import { render, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { SyncRecord } from '@domain/records';
import { en } from '@i18n/en';
import { ja } from '@i18n/ja';
import type { MainStackParamList, TabParamList } from '@navigation/types';
import { App } from '../src/App';
import { buildCompleteHistory } from './buildCompleteHistory';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { openScreen, renderApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';
import { fillField, pressButton, runAndFlush } from './userActions';

// Jest runs this file as iOS and as Android.

/** The type makes a new route fail to compile until it is listed here. */
const STACK_ROUTES: Omit<MainStackParamList, 'Tabs'> = {
  CycleList: undefined,
  CycleEditor: { cycleId: 'cycle-1' },
  CycleComparison: undefined,
  VisitEditor: { visitId: 'visit-1' },
  IvfRecordEditor: { ivfRecordId: 'ivfRecord-1' },
  TransferEditor: { cycleId: 'cycle-1' },
  PregnancyTestEditor: { cycleId: 'cycle-1' },
  CalendarEventEditor: { date: '2027-01-11' },
  MedicationPlan: { planId: 'plan-1' },
  MedicationPlanEditor: { planId: 'plan-1' },
  Dose: { doseId: 'plan-1:2027-01-11:time-1' },
  OverdueDoses: undefined,
  CostEditor: undefined,
  CostList: undefined,
  ClaimEditor: undefined,
  DeductionList: undefined,
  Partner: undefined,
  Join: undefined,
  Settings: undefined,
  Privacy: undefined,
  Subscription: undefined,
  UnsavedChanges: undefined,
};
const STACK_ROUTE_NAMES = Object.keys(STACK_ROUTES) as (keyof typeof STACK_ROUTES)[];
const EMAIL = 'aoi@example.com';
const TAB_NAMES: (keyof TabParamList)[] = ['Home', 'Calendar', 'Records', 'Medicines', 'Money'];

function hasText(element: ReactTestInstance): boolean {
  return element.children.some((child) => typeof child === 'string' || hasText(child));
}

/** The props of each control on screen that lacks a role or a name. */
function listUnlabelledControls() {
  const hostElements = screen.root.findAll((element) => typeof element.type === 'string');
  return hostElements
    .filter((element) => {
      const props: Record<string, unknown> = element.props;
      const hasLabel = Boolean(props['aria-label'] ?? props.accessibilityLabel);
      const hasRole = Boolean(props.role ?? props.accessibilityRole);
      const isPressable = 'onClick' in props && props.accessible !== false;
      if ('onChangeText' in props) {
        return !hasLabel;
      }
      return isPressable && !(hasRole && (hasLabel || hasText(element)));
    })
    .map((element) => element.props);
}

/** React Native throws on a string outside a Text; the test renderer and the preview do not. */
function listBareStrings() {
  return screen.root
    .findAll((element) => typeof element.type === 'string' && String(element.type) !== 'Text')
    .flatMap((element) => element.children.filter((child) => typeof child === 'string'));
}

function expectAccessibleScreen(services: FakeServices) {
  expect(services.crashReporter.recordedErrors).toEqual([]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(listBareStrings()).toEqual([]);
  expect(listUnlabelledControls()).toEqual([]);
  expect(screen.queryByText(/{{|undefined|NaN/)).toBeNull();
}

describe.each([
  ['en-US', en],
  ['ja-JP', ja],
])('in %s', (languageTag, strings) => {
  function startApp(records: SyncRecord[]) {
    return renderApp({
      records,
      isLinked: false,
      arrange: ({ services }) => (services.locale.languageTags = [languageTag]),
    });
  }

  describe.each([
    ['with records', buildCompleteHistory()],
    ['without records', []],
  ])('%s', (_state, records) => {
    it.each(TAB_NAMES)('renders the %s tab with labelled controls', async (name) => {
      const { services } = await startApp(records);

      await runAndFlush(() => openScreen('Tabs', { screen: name }));

      expectAccessibleScreen(services);
    });

    it.each(STACK_ROUTE_NAMES)('renders %s with labelled controls', async (name) => {
      const { services } = await startApp(records);

      await runAndFlush(() => openScreen(name, STACK_ROUTES[name]));

      expectAccessibleScreen(services);
    });
  });

  it.each([
    ['Welcome', 0],
    ['the code entry', 1],
    ['the display name', 2],
  ])('renders %s with labelled controls', async (_name, stepCount) => {
    const server = new InMemoryServer();
    const services = createFakeServices({ server });
    services.locale.languageTags = [languageTag];
    render(<App services={services} />);
    await fillField(strings.auth.welcome.email, EMAIL);
    const steps = [
      async () => {
        await pressButton(strings.auth.welcome.sendCode);
        await screen.findByText(strings.auth.code.title);
      },
      async () => {
        await fillField(strings.auth.code.label, server.getSignInCode(EMAIL));
        await screen.findByText(strings.auth.name.title);
      },
    ];

    for (const runStep of steps.slice(0, stepCount)) {
      await runStep();
    }

    expectAccessibleScreen(services);
  });
});
