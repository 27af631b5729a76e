// The counter tab: the phrase, the tap area, and the undo, goal and reset buttons.
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRoundSteps, listPhrases } from '../../Content/Tasbih/presets';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { counterReset, tapUndone } from '../../Redux/slices/tasbih';
import { getRoundPosition } from '../../Rules/tasbih/counter';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { RoundAction } from '../Components/RoundAction';
import { useKeepAwake } from '../Hooks/useKeepAwake';
import { GoalModal } from './GoalModal';
import { PhraseCard } from './PhraseCard';
import { PhrasePickerModal } from './PhrasePickerModal';
import { TapArea } from './TapArea';

export function CounterView() {
  useKeepAwake();
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [openModal, setOpenModal] = useState<'picker' | 'goal' | null>(null);
  const storedPhrases = useAppSelector((state) => state.tasbih.storedPhrases);
  const selectedId = useAppSelector((state) => state.tasbih.selectedId);
  const phrases = useMemo(() => listPhrases(storedPhrases), [storedPhrases]);
  const steps = useMemo(() => getRoundSteps(selectedId, phrases), [selectedId, phrases]);
  const phrase = useAppSelector((state) => getRoundPosition(steps, state.tasbih.counter.tapCount).phrase);
  const canUndo = useAppSelector((state) => state.tasbih.counter.sessions.length > 0);
  const canReset = useAppSelector((state) => state.tasbih.counter.tapCount > 0);

  const isAfterPrayerRound = steps.length > 1;
  const stepCaption = t('tasbih.afterPrayer.step', { step: steps.indexOf(phrase) + 1, total: steps.length });

  return (
    <>
      <PhraseCard
        phrase={phrase}
        caption={isAfterPrayerRound ? stepCaption : undefined}
        onPress={() => setOpenModal('picker')}
      />
      <TapArea steps={steps} />
      <View style={styles.actions}>
        <RoundAction
          testID="tasbih-undo"
          icon="undo"
          isDirectional
          label={t('common.undo')}
          disabled={!canUndo}
          onPress={() => dispatch(tapUndone())}
          style={styles.action}
        />
        <RoundAction
          testID="tasbih-goal"
          icon="flag-outline"
          label={t('tasbih.goal.button', { goal: phrase.goal })}
          disabled={isAfterPrayerRound}
          onPress={() => setOpenModal('goal')}
          style={styles.action}
        />
        <RoundAction
          testID="tasbih-reset"
          icon="restore"
          label={t('common.reset')}
          disabled={!canReset}
          onPress={() => dispatch(counterReset())}
          style={styles.action}
        />
      </View>
      {openModal === 'goal' && <GoalModal phrase={phrase} onClose={() => setOpenModal(null)} />}
      {openModal === 'picker' && (
        <PhrasePickerModal phrases={phrases} selectedId={selectedId} onClose={() => setOpenModal(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  action: { flex: 1 },
});
