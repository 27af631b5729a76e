// Keeps the recited verse in view, until the user scrolls it out of view.
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useStore } from 'react-redux';
import { useActionListener, useAppSelector } from '../../Redux/hooks';
import { recitationRequested, selectIsRecitationPlaying, selectPlayingVerse } from '../../Redux/slices/recitation';
import type { RootState } from '../../Redux/types';
import type { VerseScroller } from './verseScroller';

interface Options {
  surah: number;
  currentVerse: number;
  scrollerRef: RefObject<VerseScroller | null>;
  onFollowVerse: (verse: number) => void;
  onFollowSurah: (surah: number) => void;
}

type Playback = ReturnType<typeof selectPlayback>;

function selectPlayback(state: RootState) {
  const reference = selectPlayingVerse(state);
  return { surah: reference?.surah, verse: reference?.verse, isPlaying: selectIsRecitationPlaying(state) };
}

export function useFollowRecitation({ surah, currentVerse, scrollerRef, onFollowVerse, onFollowSurah }: Options) {
  const store = useStore<RootState>();
  const isMotionReduced = useReducedMotion();
  const playback = useAppSelector(selectPlayback, shallowEqual);
  const playingVerse = playback.surah === surah ? playback.verse : undefined;
  const [isFollowing, setIsFollowing] = useState(playingVerse === undefined || playingVerse === currentVerse);

  function followVerse(verse: number) {
    setIsFollowing(true);
    onFollowVerse(verse);
    scrollerRef.current?.revealVerse(verse, !isMotionReduced);
  }

  const handlePlaybackChange = useEffectEvent((previous: Playback, next: Playback) => {
    if (next.surah === undefined || next.verse === undefined) return;
    const isPause = !next.isPlaying && next.surah === previous.surah && next.verse === previous.verse;
    const isInView = next.surah === surah && scrollerRef.current?.isVerseVisible(next.verse);
    // A change from a paused or idle player comes from the user's own tap, so it is always followed.
    const shouldFollow = isFollowing || isInView || !previous.isPlaying;
    if (isPause || !shouldFollow) return;
    if (next.surah === surah) followVerse(next.verse);
    else if (previous.surah === surah) onFollowSurah(next.surah);
  });

  useActionListener(recitationRequested, ({ payload }) => {
    if (payload.surah === surah && !isFollowing) followVerse(payload.verse);
  });

  useEffect(() => {
    let lastPlayback = selectPlayback(store.getState());
    return store.subscribe(() => {
      const previous = lastPlayback;
      lastPlayback = selectPlayback(store.getState());
      if (!shallowEqual(previous, lastPlayback)) handlePlaybackChange(previous, lastPlayback);
    });
  }, [store]);

  return {
    playingVerse,
    isSuspended: playingVerse !== undefined && playback.isPlaying && !isFollowing,
    resumeFollowing() {
      if (playingVerse !== undefined) followVerse(playingVerse);
    },
    handleJump(verse: number) {
      if (playingVerse !== undefined) setIsFollowing(verse === playingVerse);
    },
    handleUserScroll() {
      if (playingVerse !== undefined) setIsFollowing(scrollerRef.current?.isVerseVisible(playingVerse) ?? false);
    },
  };
}
