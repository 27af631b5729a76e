// The remaining count of a card, between its undo and reset buttons. A tap re-renders only this part of the card.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { selectSessionProgress } from '../../Redux/slices/adhkar';
import { countCard, resetCard, undoChange } from '../../Redux/thunks/adhkar';
import { getRemainingCount, type CountedCard } from '../../Rules/adhkar/progress';
import { AppText } from '../Components/AppText';
import { ProgressRing } from '../Components/ProgressRing';
import { RoundAction } from '../Components/RoundAction';
import { Touchable } from '../Components/Touchable';
import { useLiveRegion } from '../Hooks/useLiveRegion';

interface Props {
  card: CountedCard;
}

export function CardCounter({ card }: Props) {
  const { t, isRtl, formatNumber } = useLocale();
  const dispatch = useAppDispatch();
  const remaining = useAppSelector((state) => getRemainingCount(card, selectSessionProgress(state)));
  const canUndo = useAppSelector((state) => Boolean(state.adhkar.session?.undoStack.length));
  const liveRegionProps = useLiveRegion(t('adhkar.session.countLabel', { remaining }));

  return (
    <View>
      <Touchable {...liveRegionProps} onPress={() => dispatch(countCard())} style={styles.countButton}>
        <ProgressRing progress={1 - remaining / card.repeat} size={120}>
          <AppText
            testID="dhikr-remaining"
            isBold
            size={isRtl ? 50 : 42}
            tone="accent"
            align="center"
            allowFontScaling={false}
          >
            {formatNumber(remaining)}
          </AppText>
          <AppText
            variant="caption"
            tone="mutedText"
            align="center"
            allowFontScaling={false}
            style={isRtl ? styles.arabicCaption : styles.caption}
          >
            {t(remaining === 0 ? 'adhkar.session.finished' : 'adhkar.session.left')}
          </AppText>
        </ProgressRing>
      </Touchable>
      <RoundAction
        testID="dhikr-undo"
        icon="undo"
        isDirectional
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={() => dispatch(undoChange())}
        style={[styles.action, styles.undo]}
      />
      <RoundAction
        testID="dhikr-reset"
        icon="restore"
        label={t('common.reset')}
        disabled={remaining === card.repeat}
        onPress={() => dispatch(resetCard())}
        style={[styles.action, styles.reset]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countButton: { alignItems: 'center', paddingTop: 4, paddingBottom: 14 },
  // The negative margins remove the spare line height of the large digits, which is greater in Amiri.
  caption: { marginTop: -10, marginBottom: 6 },
  arabicCaption: { marginTop: -26, marginBottom: 16 },
  action: { position: 'absolute', bottom: 24, width: 76 },
  undo: { start: 10 },
  reset: { end: 10 },
});
