// The large area that counts a tap, with the count inside a ring of beads.
import { useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { countTap } from '../../Redux/thunks/tasbih';
import { getRoundPosition } from '../../Rules/tasbih/counter';
import type { TasbihPhrase } from '../../Rules/tasbih/phrases';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { useLiveRegion } from '../Hooks/useLiveRegion';
import { BeadRing } from './BeadRing';

interface Props {
  steps: TasbihPhrase[];
}

const MAX_RING_SIZE = 340;

export function TapArea({ steps }: Props) {
  const { t, isRtl, formatNumber } = useLocale();
  const dispatch = useAppDispatch();
  const [ringSize, setRingSize] = useState(MAX_RING_SIZE);
  const tapCount = useAppSelector((state) => state.tasbih.counter.tapCount);
  const { round, phrase, count, isRoundComplete } = getRoundPosition(steps, tapCount);
  // One phrase counts on through its rounds, as a hand counter does. Each step of the after-prayer round starts at 1.
  const isSinglePhrase = steps.length === 1;
  const displayedCount = isSinglePhrase ? tapCount : count;
  const displayedGoal = isSinglePhrase ? round * phrase.goal : phrase.goal;
  const goalText = isRoundComplete ? t('tasbih.goalReached') : t('tasbih.ofGoal', { goal: displayedGoal });
  const liveRegionProps = useLiveRegion(`${formatNumber(displayedCount)} ${goalText}`);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setRingSize(Math.min(MAX_RING_SIZE, layout.width, layout.height));
  }

  function getStatusText(): string {
    if (round > 1) return t('tasbih.round', { round });
    return t(isRoundComplete ? 'tasbih.nextRoundHint' : 'tasbih.tapHint');
  }

  const countSize = ringSize * (displayedCount < 1000 ? 0.25 : 0.19);
  // Removes the spare line height of the large digits, which is greater in Amiri.
  const countMargin = -countSize * (isRtl ? 0.3 : 0.12);

  return (
    <Pressable
      testID="tasbih-tap"
      role="button"
      {...liveRegionProps}
      accessibilityHint={getStatusText()}
      onPress={() => dispatch(countTap(steps))}
      style={styles.area}
    >
      {({ pressed }) => (
        <>
          <View onLayout={handleLayout} style={styles.ringArea}>
            <BeadRing count={count} goal={phrase.goal} size={ringSize} isPressed={pressed}>
              <AppText
                testID="tasbih-count"
                isBold
                align="center"
                tone={isRoundComplete ? 'accent' : 'text'}
                size={countSize}
                allowFontScaling={false}
                style={{ marginVertical: countMargin }}
              >
                {formatNumber(displayedCount)}
              </AppText>
              <AppText align="center" isBold={isRoundComplete} tone={isRoundComplete ? 'accent' : 'mutedText'}>
                {goalText}
              </AppText>
            </BeadRing>
          </View>
          <AppText variant="caption" tone="mutedText" align="center">
            {getStatusText()}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: 6, paddingHorizontal: SCREEN_PADDING, paddingVertical: 14, userSelect: 'none' },
  ringArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
