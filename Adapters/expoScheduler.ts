// The Scheduler service on expo-notifications. It schedules local notifications and never registers for push.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ALERT_SOUNDS, compareAlertDates, type AlertSound, type ScheduledAlert } from '../Rules/alerts/scheduledAlert';
import type { Scheduler } from '../Services/Scheduler';
import type { PermissionStatus } from '../Services/types';
import { hasSoundAsset } from './alertSoundAssets';

/** Android fixes a channel's sound at creation. Increment the version when a sound's file name changes. */
const CHANNEL_IDS: Record<AlertSound, string> = { adhan: 'adhan-v1', tone: 'tone-v1', silent: 'silent-v1' };

/** Without a sound or a pattern, expo-notifications suppresses the channel's vibration and banner on Android. */
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

/** Stored with each request, because iOS returns neither the trigger's date nor the sound's file name. */
type AlertData = { timestamp: number; sound: AlertSound; link: string };

// Without a handler, an alert that is due while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
  // shouldPlaySound: false would also hide Android's banner. A silent alert has no sound to play.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function getSoundFileName(sound: AlertSound): string | null {
  const adhanFileName = Platform.OS === 'ios' ? 'adhan_opening.wav' : 'adhan.mp3';
  return { adhan: adhanFileName, tone: 'tone.wav', silent: null }[sound];
}

function isSoundAvailable(sound: AlertSound): boolean {
  return sound === 'silent' || hasSoundAsset(sound);
}

async function scheduleAlert({ id, date, sound, content }: ScheduledAlert): Promise<void> {
  // In a build without the adhan, the alert's text and the sound picker both say that the tone plays instead.
  const playedSound = isSoundAvailable(sound) ? sound : 'tone';
  const data: AlertData = { timestamp: date.getTime(), sound, link: content.link };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title: content.title,
      body: content.body,
      data,
      sound: getSoundFileName(playedSound) ?? false,
      vibrate: VIBRATION_PATTERN_MS,
      priority: Notifications.AndroidNotificationPriority.HIGH,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_IDS[playedSound] },
  });
}

function parseRequest({ identifier, content }: Notifications.NotificationRequest): ScheduledAlert {
  const { timestamp, sound, link } = content.data as AlertData;
  return {
    id: identifier,
    date: new Date(timestamp),
    sound,
    content: { title: content.title ?? '', body: content.body ?? '', link },
  };
}

/** Returns the link of `response` and clears the stored response, so that a reload does not open it again. */
function consumeResponse(response: Notifications.NotificationResponse): string {
  Notifications.clearLastNotificationResponse();
  return parseRequest(response.notification.request).content.link;
}

function parsePermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === 'granted') return 'granted';
  // Android 13+ reports status "denied" before the first prompt, so only canAskAgain identifies a refusal.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createExpoScheduler(): Scheduler {
  // A force stop deletes an Android app's alarms, but expo-notifications still lists their requests as scheduled.
  let mustRestoreAlarms = Platform.OS === 'android';

  return {
    schedule: (id, date, sound, content) => scheduleAlert({ id, date, sound, content }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const alerts = requests.map(parseRequest).sort(compareAlertDates);
      if (mustRestoreAlarms) {
        await Promise.all(alerts.filter((alert) => alert.date.getTime() > Date.now()).map(scheduleAlert));
        mustRestoreAlarms = false;
      }
      return alerts;
    },

    async configureChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const sound of ALERT_SOUNDS.filter(isSoundAvailable)) {
        await Notifications.setNotificationChannelAsync(CHANNEL_IDS[sound], {
          name: channelNames[sound],
          importance: Notifications.AndroidImportance.HIGH,
          sound: getSoundFileName(sound),
          enableVibrate: true,
          showBadge: false,
        });
      }
    },

    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () =>
      parsePermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

    async getLaunchLink() {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : null;
    },

    subscribeToLinks(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(consumeResponse(response)),
      );
      return () => subscription.remove();
    },
  };
}
