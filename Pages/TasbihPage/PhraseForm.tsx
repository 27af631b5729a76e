// The text and goal fields of one of the user's own phrases.
import { useLocale } from '../../Language/LocaleProvider';
import { MAX_PHRASE_LENGTH, parseGoal, validatePhraseText, type TasbihPhrase } from '../../Rules/tasbih/phrases';
import { Button } from '../Components/Button';
import { TextField } from '../Components/TextField';
import { GoalField } from './GoalField';

export interface PhraseDraft {
  /** The phrase being edited. Absent for a new one. */
  original?: TasbihPhrase;
  textInput: string;
  goalInput: string;
  /** Errors show only after an attempt to save. */
  isSubmitted: boolean;
}

interface Props {
  draft: PhraseDraft;
  onChange: (draft: PhraseDraft) => void;
  onSubmit: () => void;
  onDelete: () => void;
}

export function PhraseForm({ draft, onChange, onSubmit, onDelete }: Props) {
  const { t } = useLocale();
  const textError = draft.isSubmitted && validatePhraseText(draft.textInput);
  return (
    <>
      <TextField
        testID="tasbih-phrase-input"
        label={t('tasbih.editor.textLabel')}
        multiline
        autoFocus={!draft.original}
        value={draft.textInput}
        onChangeText={(textInput) => onChange({ ...draft, textInput })}
        error={textError ? t(`tasbih.editor.${textError}`, { max: MAX_PHRASE_LENGTH }) : undefined}
      />
      <GoalField
        value={draft.goalInput}
        onChangeText={(goalInput) => onChange({ ...draft, goalInput })}
        onSubmitEditing={onSubmit}
        hasError={draft.isSubmitted && parseGoal(draft.goalInput) === null}
      />
      {draft.original && (
        <Button kind="danger" icon="trash-can-outline" label={t('tasbih.editor.deleteButton')} onPress={onDelete} />
      )}
    </>
  );
}
