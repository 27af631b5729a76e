// Shows each alert that the stand-in scheduler delivers as a tappable banner, and plays its sound.
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { AlertSound, ScheduledAlert } from '../Rules/alerts/scheduledAlert';
import { SECOND_MS } from '../Rules/dates';
import { devServices } from './services';

const { scheduler, alertSounds } = devServices;

/** Matches the real scheduler, which uses the tone in a build without the adhan. */
function getPlayedSound({ sound }: ScheduledAlert): AlertSound {
  return sound === 'adhan' && !alertSounds.hasAdhanRecording() ? 'tone' : sound;
}

export function DueAlertBanner() {
  const [alert, setAlert] = useState<ScheduledAlert | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const latestAlert = scheduler.takeDeliveredAlerts().at(-1);
      if (!latestAlert) return;
      setAlert(latestAlert);
      const sound = getPlayedSound(latestAlert);
      // A browser rejects playback before the first interaction with the page.
      if (sound !== 'silent' && navigator.userActivation?.hasBeenActive !== false) void alertSounds.playSound(sound);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  if (!alert) return null;

  function dismissBanner() {
    alertSounds.stopSound();
    setAlert(null);
  }

  function openAlert(tappedAlert: ScheduledAlert) {
    dismissBanner();
    scheduler.tapAlert(tappedAlert);
  }

  // Outside the root view, so that it covers dialogs as a system banner does.
  return createPortal(
    <View role="alert" style={styles.banner}>
      <Pressable testID="due-alert" role="button" onPress={() => openAlert(alert)} style={styles.content}>
        <Text style={styles.caption}>Simulated notification · sound: {getPlayedSound(alert)}</Text>
        <Text style={styles.title}>{alert.content.title}</Text>
        <Text style={styles.body}>{alert.content.body}</Text>
      </Pressable>
      <Pressable role="button" aria-label="Dismiss notification" onPress={dismissBanner} style={styles.dismissButton}>
        <Text style={styles.title}>✕</Text>
      </Pressable>
    </View>,
    document.body,
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 20,
    start: 12,
    end: 12,
    zIndex: 10_000,
    marginHorizontal: 'auto',
    maxWidth: 420,
    flexDirection: 'row',
    borderRadius: 18,
    backgroundColor: '#FAFAFA',
    boxShadow: '0 6px 24px #00000066',
  },
  content: { flex: 1, gap: 2, padding: 14 },
  dismissButton: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  caption: { color: '#5A5A5A', fontSize: 12 },
  title: { color: '#111111', fontSize: 15, fontWeight: '700' },
  body: { color: '#111111', fontSize: 14 },
});
