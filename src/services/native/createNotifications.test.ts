import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { FakeStorage } from '@test/fakes/FakeStorage';
import { createNotifications } from './createNotifications';
import { toNotifeeNotification } from './notifeeMapping';

// notifee's own JavaScript is loaded, for its enums, with each API method replaced by a mock.
jest.mock('@notifee/react-native/dist/NotifeeApiModule', () => ({
  __esModule: true,
  default: class {
    createTriggerNotification = jest.fn();
    displayNotification = jest.fn();
    getDisplayedNotifications = jest.fn();
    getInitialNotification = jest.fn();
    getNotificationSettings = jest.fn();
    getTriggerNotifications = jest.fn();
    isChannelBlocked = jest.fn();
    onBackgroundEvent = jest.fn();
    onForegroundEvent = jest.fn();
    requestPermission = jest.fn();
  },
}));

const NOW = Date.parse('2027-01-11T00:00:00Z');
const CONTENT = {
  id: 'reminder-1',
  title: 'Time for a dose',
  body: 'Due at 21:00',
  doseId: 'plan:2027-01-11:evening',
  isTimeSensitive: false,
};
const REMINDER = { ...CONTENT, triggerAt: NOW + 60_000 };

const notifeeMock = jest.mocked(notifee);
const locale = { getLanguageTags: () => ['en'], getTimeZone: jest.fn() };

function setSystemSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  const settings = { authorizationStatus, android: { alarm } };
  (notifeeMock.getNotificationSettings as jest.Mock).mockResolvedValue(settings);
}

function setPlatform(os: 'android' | 'ios', version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setPendingTrigger(triggerAt = REMINDER.triggerAt) {
  notifeeMock.getTriggerNotifications.mockResolvedValue([
    {
      notification: toNotifeeNotification(CONTENT),
      trigger: { type: TriggerType.TIMESTAMP, timestamp: triggerAt },
    },
  ]);
}

function createTapEvent() {
  return { type: EventType.PRESS, detail: { notification: toNotifeeNotification(CONTENT) } };
}

function createAdapter() {
  return createNotifications(new FakeStorage(), locale);
}

function getLastTrigger() {
  return notifeeMock.createTriggerNotification.mock.lastCall?.[1];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  setPlatform('android');
  setSystemSettings({});
  locale.getTimeZone.mockReturnValue('Asia/Tokyo');
  notifeeMock.getInitialNotification.mockResolvedValue(null);
  notifeeMock.isChannelBlocked.mockResolvedValue(false);
});

describe('permissions', () => {
  test('Android 13 reports undetermined before the first request', async () => {
    setSystemSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await createAdapter().getPermissions()).toMatchObject({ status: 'undetermined' });
  });

  test('Android 13 reports denied after a refused request', async () => {
    setSystemSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await createAdapter().requestPermission()).toMatchObject({ status: 'denied' });
  });

  test('Android 12, which has no permission prompt, reports denied', async () => {
    setPlatform('android', 32);
    setSystemSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await createAdapter().getPermissions()).toMatchObject({ status: 'denied' });
  });

  test('a blocked channel reports denied', async () => {
    notifeeMock.isChannelBlocked.mockResolvedValue(true);

    expect(await createAdapter().getPermissions()).toMatchObject({ status: 'denied' });
  });

  test('iOS opens the system settings of the app', async () => {
    setPlatform('ios');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await createAdapter().openNotificationSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  test('uses an exact alarm with the alarm permission', async () => {
    await createAdapter().schedule(REMINDER);

    expect(getLastTrigger()).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: NOW + 60_000,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('uses an inexact alarm without the alarm permission', async () => {
    setSystemSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await createAdapter().schedule(REMINDER);

    expect(getLastTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('moves a past trigger into the future', async () => {
    await createAdapter().schedule({ ...REMINDER, triggerAt: NOW - 1 });

    expect(getLastTrigger()).toMatchObject({ timestamp: NOW + 2000 });
  });

  test('getScheduled returns the original content', async () => {
    setPendingTrigger();

    expect(await createAdapter().getScheduled()).toEqual([REMINDER]);
  });

  test('registers pending triggers again once a launch', async () => {
    setPendingTrigger();
    const notifications = createAdapter();

    await notifications.getScheduled();
    await notifications.getScheduled();

    expect(notifeeMock.createTriggerNotification.mock.calls).toHaveLength(1);
  });

  test('does not register an overdue trigger again', async () => {
    setPendingTrigger(NOW - 1);

    await createAdapter().getScheduled();

    expect(getLastTrigger()).toBeUndefined();
  });

  test('makes pending triggers exact once the alarm permission is granted', async () => {
    setPendingTrigger();
    setSystemSettings({ alarm: AndroidNotificationSetting.DISABLED });
    const notifications = createAdapter();
    await notifications.getScheduled();
    setSystemSettings({ alarm: AndroidNotificationSetting.ENABLED });

    await notifications.getScheduled();

    expect(getLastTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('registers pending triggers again in a new time zone', async () => {
    setPendingTrigger();
    const notifications = createAdapter();
    await notifications.getScheduled();
    locale.getTimeZone.mockReturnValue('Pacific/Honolulu');

    await notifications.getScheduled();

    expect(notifeeMock.createTriggerNotification.mock.calls).toHaveLength(2);
  });
});

describe('display', () => {
  test('Android escapes HTML in the text', async () => {
    await createAdapter().display({ ...CONTENT, body: '<b>A & B' });

    expect(notifeeMock.displayNotification.mock.lastCall?.[0].body).toBe('&lt;b>A &amp; B');
  });

  test('getDisplayed omits a notification that the system created', async () => {
    notifeeMock.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'summary' }, trigger: { type: TriggerType.TIMESTAMP, timestamp: NOW } },
    ]);

    expect(await createAdapter().getDisplayed()).toEqual([]);
  });
});

describe('taps', () => {
  test('reports a foreground tap', () => {
    const listener = jest.fn();
    createAdapter().subscribeToTaps(listener);

    notifeeMock.onForegroundEvent.mock.lastCall?.[0](createTapEvent());

    expect(listener.mock.calls).toEqual([['plan:2027-01-11:evening']]);
  });

  test('buffers a background tap until a listener subscribes', async () => {
    const listener = jest.fn();
    const notifications = createAdapter();
    await notifeeMock.onBackgroundEvent.mock.lastCall?.[0](createTapEvent());

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['plan:2027-01-11:evening']]);
  });

  test.each([
    ['only as the initial notification', EventType.DELIVERED],
    ['also as an event', EventType.PRESS],
  ])('reports a cold-start tap once when it arrives %s', async (_name, type) => {
    const listener = jest.fn();
    const { detail } = createTapEvent();
    notifeeMock.getInitialNotification.mockResolvedValue({
      ...detail,
      pressAction: { id: 'default' },
    });
    createAdapter().subscribeToTaps(listener);

    await notifeeMock.onBackgroundEvent.mock.lastCall?.[0]({ type, detail });

    expect(listener.mock.calls).toEqual([['plan:2027-01-11:evening']]);
  });

  test('ignores a dismissal', () => {
    const listener = jest.fn();
    createAdapter().subscribeToTaps(listener);

    notifeeMock.onForegroundEvent.mock.lastCall?.[0]({
      ...createTapEvent(),
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });
});
