// The expo-notifications adapter, against mocks of the library's public functions with its real types and enums.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { hasSoundAsset } from '../../Adapters/alertSoundAssets';
import { createExpoScheduler } from '../../Adapters/expoScheduler';
import type { AlertSound } from '../../Rules/alerts/scheduledAlert';

jest.mock('../../Adapters/alertSoundAssets', () => ({ hasSoundAsset: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const foregroundHandler = notifications.setNotificationHandler.mock.lastCall?.[0];

const DATE = new Date('2100-01-07T04:30:00Z');
const CONTENT = { title: 'Morning adhkar', body: 'Tap to begin.', link: '/adhkar/morning' };
const CHANNEL_NAMES = { adhan: 'Adhan', tone: 'Tone', silent: 'Silent' };

function createScheduler(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createExpoScheduler();
}

async function captureRequest(platform: 'android' | 'ios', sound: AlertSound) {
  await createScheduler(platform).schedule('morning', DATE, sound, CONTENT);
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall!;
  notifications.scheduleNotificationAsync.mockClear();
  return request;
}

/** Returns a scheduled request as the platform lists it: serialized, and without a usable trigger date. */
async function createStoredRequest(): Promise<Notifications.NotificationRequest> {
  return JSON.parse(JSON.stringify({ ...(await captureRequest('ios', 'tone')), trigger: null }));
}

async function createTapResponse(): Promise<Notifications.NotificationResponse> {
  return {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { date: DATE.getTime(), request: await createStoredRequest() },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(hasSoundAsset).mockReturnValue(true);
});

describe('schedule', () => {
  test('requests a time-sensitive notification with a date trigger', async () => {
    expect(await captureRequest('ios', 'tone')).toMatchObject({
      identifier: 'morning',
      content: { title: CONTENT.title, body: CONTENT.body, interruptionLevel: 'timeSensitive' },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: DATE },
    });
  });

  test.each([
    ['android', 'adhan', 'adhan.mp3', 'adhan-v1'],
    ['android', 'tone', 'tone.wav', 'tone-v1'],
    ['android', 'silent', false, 'silent-v1'],
    ['ios', 'adhan', 'adhan_opening.wav', 'adhan-v1'],
    ['ios', 'silent', false, 'silent-v1'],
  ] as const)('on %s maps sound %s to %s', async (platform, sound, expectedSound, channelId) => {
    expect(await captureRequest(platform, sound)).toMatchObject({
      content: { sound: expectedSound },
      trigger: { channelId },
    });
  });

  test('gives a silent alert a vibration pattern', async () => {
    expect((await captureRequest('android', 'silent')).content.vibrate?.length).toBeGreaterThan(1);
  });
});

test('creates a high-importance Android channel for each sound', async () => {
  await createScheduler('android').configureChannels(CHANNEL_NAMES);
  const importance = Notifications.AndroidImportance.HIGH;
  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['adhan-v1', { name: 'Adhan', sound: 'adhan.mp3', importance }],
    ['tone-v1', { name: 'Tone', sound: 'tone.wav', importance }],
    ['silent-v1', { name: 'Silent', sound: null, importance }],
  ]);
});

describe('without the adhan recording', () => {
  beforeEach(() => jest.mocked(hasSoundAsset).mockImplementation((sound) => sound !== 'adhan'));

  test('creates no adhan channel, because its sound could not be corrected later', async () => {
    await createScheduler('android').configureChannels(CHANNEL_NAMES);
    expect(notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(['tone-v1', 'silent-v1']);
  });

  test('sends an adhan alert through the tone channel', async () => {
    expect((await captureRequest('android', 'adhan')).trigger).toMatchObject({ channelId: 'tone-v1' });
  });
});

describe('pending', () => {
  beforeEach(async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await createStoredRequest()]);
  });

  test('returns the arguments of schedule', async () => {
    expect(await createScheduler('ios').pending()).toEqual([
      { id: 'morning', date: DATE, sound: 'tone', content: CONTENT },
    ]);
  });

  test('restores Android alarms once per process, in case a force stop deleted them', async () => {
    const scheduler = createScheduler('android');
    await scheduler.pending();
    await scheduler.pending();
    expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: 'morning' }]]);
  });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps permission status %s with canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
  const response = { status, canAskAgain } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createScheduler('android').getPermission()).toBe(expected);
});

test('shows a banner with sound in the foreground', async () => {
  const { notification } = await createTapResponse();
  expect(await foregroundHandler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

describe('a tap', () => {
  test('from a cold start gives the launch link', async () => {
    notifications.getLastNotificationResponse.mockReturnValue(await createTapResponse());
    expect(await createScheduler('ios').getLaunchLink()).toBe('/adhkar/morning');
  });

  test('is cleared once it is read', async () => {
    notifications.getLastNotificationResponse.mockReturnValue(await createTapResponse());
    await createScheduler('ios').getLaunchLink();
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('while the app runs reaches the link subscriber', async () => {
    const listener = jest.fn();
    createScheduler('ios').subscribeToLinks(listener);
    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](await createTapResponse());
    expect(listener).toHaveBeenCalledWith('/adhkar/morning');
  });
});
