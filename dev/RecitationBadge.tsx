// Says on screen that the sound being played is a stand-in tone and not recitation.
import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { getCursorAudioKey } from '../Rules/recitation/playlist';
import { startApp } from '../start';
import { devServices, recitationUrl } from './services';

/** Asks the stand-in host whether it serves a tone, or a file from RECITATION_DIR, for the verse being played. */
async function fetchIsTone(): Promise<boolean> {
  const { cursor } = (await startApp(devServices)).store.getState().recitation;
  if (!cursor) return false;
  const response = await fetch(devServices.recitationHost.getAudioUrl(getCursorAudioKey(cursor)), { method: 'HEAD' });
  return response.headers.get('X-Stand-In-Tone') === 'true';
}

export function RecitationBadge() {
  const [isTone, setIsTone] = useState(false);
  const [hasCursor, setHasCursor] = useState(false);

  useEffect(() => {
    if (!recitationUrl.startsWith('http://127.0.0.1:')) return;
    const storeSubscription = startApp(devServices).then(
      ({ store }) => store.subscribe(() => setHasCursor(store.getState().recitation.cursor !== null)),
      () => undefined, // App shows the start-up error.
    );
    const unsubscribeFromPlayer = devServices.player.subscribeToEvents((event) => {
      // Offline, the request fails and the previous answer stays.
      if (event === 'playing') fetchIsTone().then(setIsTone, () => undefined);
    });
    return () => {
      unsubscribeFromPlayer();
      void storeSubscription.then((unsubscribe) => unsubscribe?.());
    };
  }, []);

  if (!isTone || !hasCursor) return null;
  return (
    <Text testID="recitation-badge" style={styles.badge}>
      Stand-in tone, not recitation
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    start: 0,
    paddingHorizontal: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#222222',
    color: '#F3D48B',
    fontSize: 11,
    lineHeight: 15,
    pointerEvents: 'none',
  },
});
