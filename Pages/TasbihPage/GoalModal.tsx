// Changes the goal of the phrase being counted.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { phraseSaved } from '../../Redux/slices/tasbih';
import { parseGoal, type TasbihPhrase } from '../../Rules/tasbih/phrases';
import { Button } from '../Components/Button';
import { CapsuleModal } from '../Components/CapsuleModal';
import { GoalField } from './GoalField';

interface Props {
  phrase: TasbihPhrase;
  onClose: () => void;
}

const COMMON_GOALS = [10, 33, 100, 1000];

export function GoalModal({ phrase, onClose }: Props) {
  const { t, formatDigits, formatNumber } = useLocale();
  const dispatch = useAppDispatch();
  const [goalInput, setGoalInput] = useState(formatDigits(phrase.goal));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const goal = parseGoal(goalInput);

  function handleSave() {
    setIsSubmitted(true);
    if (goal === null) return;
    if (goal !== phrase.goal) dispatch(phraseSaved({ ...phrase, goal }));
    onClose();
  }

  return (
    <CapsuleModal
      title={t('tasbih.goal.title')}
      onClose={onClose}
      action={{ label: t('common.save'), onPress: handleSave }}
    >
      <GoalField
        value={goalInput}
        onChangeText={setGoalInput}
        onSubmitEditing={handleSave}
        hasError={isSubmitted && goal === null}
      />
      <View style={styles.commonGoals}>
        {COMMON_GOALS.map((commonGoal) => (
          <Button
            key={commonGoal}
            kind={commonGoal === goal ? 'primary' : 'secondary'}
            label={formatNumber(commonGoal)}
            onPress={() => setGoalInput(formatDigits(commonGoal))}
            style={styles.commonGoal}
          />
        ))}
      </View>
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  commonGoals: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  commonGoal: { flexGrow: 1, minHeight: 44, paddingHorizontal: 10 },
});
