// Adds, edits or deletes one of the user's own phrases.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useServices } from '../../Redux/hooks';
import { phraseDeleted, phraseSaved } from '../../Redux/slices/tasbih';
import {
  cleanPhraseText,
  MAX_PHRASE_LENGTH,
  parseGoal,
  validatePhraseText,
  type TasbihPhrase,
} from '../../Rules/tasbih/phrases';
import { Button } from '../Components/Button';
import { CapsuleModal } from '../Components/CapsuleModal';
import { ConfirmModal } from '../Components/ConfirmModal';
import { TextField } from '../Components/TextField';
import { GoalField } from './GoalField';

interface Props {
  /** Omitted for a new phrase. */
  phrase?: TasbihPhrase;
  onSaved: (phraseId: string) => void;
  onClose: () => void;
}

const NEW_PHRASE_GOAL = 33;

export function PhraseEditorModal({ phrase, onSaved, onClose }: Props) {
  const { t, formatDigits } = useLocale();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const initialText = phrase?.text ?? '';
  const [textInput, setTextInput] = useState(initialText);
  const [goalInput, setGoalInput] = useState(formatDigits(phrase?.goal ?? NEW_PHRASE_GOAL));
  const [isSubmitted, setSubmitted] = useState(false);
  const [confirmation, setConfirmation] = useState<'delete' | 'discard' | null>(null);
  const text = cleanPhraseText(textInput);
  const textError = validatePhraseText(textInput);
  const goal = parseGoal(goalInput);

  function handleSave() {
    setSubmitted(true);
    if (textError || goal === null) return;
    const id = phrase?.id ?? device.createUuid();
    if (text !== phrase?.text || goal !== phrase.goal) dispatch(phraseSaved({ id, text, isPreset: false, goal }));
    onSaved(id);
  }

  function handleCancel() {
    if (text === initialText) onClose();
    else setConfirmation('discard');
  }

  function handleConfirm() {
    if (phrase && confirmation === 'delete') dispatch(phraseDeleted(phrase.id));
    onClose();
  }

  return (
    <CapsuleModal
      title={t(phrase ? 'tasbih.editor.editTitle' : 'tasbih.editor.addTitle')}
      onClose={handleCancel}
      action={{ label: t('common.save'), onPress: handleSave }}
    >
      <TextField
        testID="tasbih-phrase-input"
        label={t('tasbih.editor.textLabel')}
        multiline
        autoFocus={!phrase}
        value={textInput}
        onChangeText={setTextInput}
        error={isSubmitted && textError ? t(`tasbih.editor.${textError}`, { max: MAX_PHRASE_LENGTH }) : undefined}
      />
      <GoalField
        value={goalInput}
        onChangeText={setGoalInput}
        onSubmitEditing={handleSave}
        hasError={isSubmitted && goal === null}
      />
      {phrase && (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label={t('tasbih.editor.deleteButton')}
          onPress={() => setConfirmation('delete')}
        />
      )}
      {confirmation && (
        <ConfirmModal
          title={t(`tasbih.${confirmation}.title`)}
          message={t(`tasbih.${confirmation}.message`)}
          confirmLabel={t(`tasbih.${confirmation}.confirm`)}
          onConfirm={handleConfirm}
          onClose={() => setConfirmation(null)}
        />
      )}
    </CapsuleModal>
  );
}
