// Starts and stops an alert sound for a component, and stops it when the component unmounts.
import { useEffect, useState } from 'react';
import { useAppDispatch, useServices } from '../../../Redux/hooks';
import { recitationPaused } from '../../../Redux/slices/recitation';
import type { AudibleSound } from '../../../Rules/alerts/scheduledAlert';

export function useSoundPlayback() {
  const dispatch = useAppDispatch();
  const { alertSounds } = useServices();
  const [playingSound, setPlayingSound] = useState<AudibleSound | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => () => alertSounds.stopSound(), [alertSounds]);

  async function toggleSound(sound: AudibleSound) {
    if (sound === playingSound) return alertSounds.stopSound();
    dispatch(recitationPaused());
    setHasFailed(false);
    setPlayingSound(sound);
    try {
      await alertSounds.playSound(sound);
    } catch {
      setHasFailed(true);
    }
    // Playback also ends when another sound replaces it.
    setPlayingSound((currentSound) => (currentSound === sound ? null : currentSound));
  }

  return { playingSound, hasFailed, toggleSound };
}
