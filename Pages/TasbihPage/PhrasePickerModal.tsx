// Chooses, adds, edits and deletes phrases. All steps share one modal: iOS cannot present one while another is closing.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useServices } from '../../Redux/hooks';
import { phraseDeleted, phraseSaved, phraseSelected } from '../../Redux/slices/tasbih';
import { normalizePhraseText, parseGoal, validatePhraseText, type TasbihPhrase } from '../../Rules/tasbih/phrases';
import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { CapsuleModal } from '../Components/CapsuleModal';
import { PhraseForm, type PhraseDraft } from './PhraseForm';
import { PhraseList } from './PhraseList';

interface Props {
  phrases: TasbihPhrase[];
  selectedId: string;
  onClose: () => void;
}

const NEW_PHRASE_GOAL = 33;

export function PhrasePickerModal({ phrases, selectedId, onClose }: Props) {
  const { t, formatDigits } = useLocale();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [draft, setDraft] = useState<PhraseDraft | null>(null);
  const [confirmation, setConfirmation] = useState<'delete' | 'discard' | null>(null);

  function selectPhrase(id: string) {
    dispatch(phraseSelected(id));
    onClose();
  }

  function startDraft(original?: TasbihPhrase) {
    const goalInput = formatDigits(original?.goal ?? NEW_PHRASE_GOAL);
    setDraft({ original, textInput: original?.text ?? '', goalInput, isSubmitted: false });
  }

  function saveDraft(submittedDraft: PhraseDraft) {
    const { original, textInput, goalInput } = submittedDraft;
    const text = normalizePhraseText(textInput);
    const goal = parseGoal(goalInput);
    if (validatePhraseText(text) || goal === null) {
      setDraft({ ...submittedDraft, isSubmitted: true });
      return;
    }
    const id = original?.id ?? device.createUuid();
    if (text !== original?.text || goal !== original.goal) dispatch(phraseSaved({ id, text, isPreset: false, goal }));
    if (original) setDraft(null);
    else selectPhrase(id);
  }

  function cancelDraft({ original, textInput }: PhraseDraft) {
    if (normalizePhraseText(textInput) === (original?.text ?? '')) setDraft(null);
    else setConfirmation('discard');
  }

  function handleConfirm() {
    if (confirmation === 'delete' && draft?.original) dispatch(phraseDeleted(draft.original.id));
    setConfirmation(null);
    setDraft(null);
  }

  if (confirmation) {
    return (
      <CapsuleModal
        title={t(`tasbih.${confirmation}.title`)}
        onClose={() => setConfirmation(null)}
        action={{ label: t(`tasbih.${confirmation}.confirm`), onPress: handleConfirm, isDestructive: true }}
      >
        <AppText align="center">{t(`tasbih.${confirmation}.message`)}</AppText>
      </CapsuleModal>
    );
  }
  if (draft) {
    return (
      <CapsuleModal
        title={t(draft.original ? 'tasbih.editor.editTitle' : 'tasbih.editor.addTitle')}
        onClose={() => cancelDraft(draft)}
        action={{ label: t('common.save'), onPress: () => saveDraft(draft) }}
      >
        <PhraseForm
          draft={draft}
          onChange={setDraft}
          onSubmit={() => saveDraft(draft)}
          onDelete={() => setConfirmation('delete')}
        />
      </CapsuleModal>
    );
  }
  return (
    <CapsuleModal title={t('tasbih.picker.title')} onClose={onClose}>
      <Button
        testID="tasbih-add"
        kind="secondary"
        icon="plus"
        label={t('tasbih.picker.add')}
        onPress={() => startDraft()}
      />
      <PhraseList phrases={phrases} selectedId={selectedId} onSelect={selectPhrase} onEdit={startDraft} />
    </CapsuleModal>
  );
}
