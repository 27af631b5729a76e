// The input for a goal, with the message that names the allowed range.
import type { TextInputProps } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { GOAL_RANGE } from '../../Rules/tasbih/phrases';
import { TextField } from '../Components/TextField';

interface Props extends TextInputProps {
  hasError: boolean;
}

export function GoalField({ hasError, ...inputProps }: Props) {
  const { t } = useLocale();
  return (
    <TextField
      testID="tasbih-goal-input"
      label={t('tasbih.goal.label')}
      inputMode="numeric"
      selectTextOnFocus
      error={hasError ? t('tasbih.goal.invalid', GOAL_RANGE) : undefined}
      {...inputProps}
    />
  );
}
