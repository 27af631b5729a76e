// Chooses what to count: the after-prayer round, one of the user's own phrases, or a preset.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AFTER_PRAYER_ROUND, findPreset } from '../../Content/Tasbih/presets';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { phraseSelected } from '../../Redux/slices/tasbih';
import type { TasbihPhrase } from '../../Rules/tasbih/phrases';
import { Button } from '../Components/Button';
import { CapsuleModal } from '../Components/CapsuleModal';
import { PhraseEditorModal } from './PhraseEditorModal';
import { PhraseOption } from './PhraseOption';

interface Props {
  phrases: TasbihPhrase[];
  selectedId: string;
  onClose: () => void;
}

export function PhrasePickerModal({ phrases, selectedId, onClose }: Props) {
  const { t, language } = useLocale();
  const dispatch = useAppDispatch();
  const [editedPhrase, setEditedPhrase] = useState<TasbihPhrase | 'new' | null>(null);

  function handleSelect(id: string) {
    dispatch(phraseSelected(id));
    onClose();
  }

  function closeEditor() {
    setEditedPhrase(null);
  }

  function describePhrase({ id, goal }: TasbihPhrase): string {
    const goalText = t('tasbih.goal.button', { goal });
    const preset = findPreset(id);
    return preset && language === 'en' ? `${preset.meaning}\n${goalText}` : goalText;
  }

  if (editedPhrase === 'new') return <PhraseEditorModal onSaved={handleSelect} onClose={closeEditor} />;
  if (editedPhrase) return <PhraseEditorModal phrase={editedPhrase} onSaved={closeEditor} onClose={closeEditor} />;
  return (
    <CapsuleModal title={t('tasbih.picker.title')} onClose={onClose}>
      <Button
        testID="tasbih-add"
        kind="secondary"
        icon="plus"
        label={t('tasbih.picker.add')}
        onPress={() => setEditedPhrase('new')}
      />
      <View role="radiogroup" aria-label={t('tasbih.picker.title')} style={styles.list}>
        <PhraseOption
          testID="tasbih-after-prayer"
          text={t('tasbih.afterPrayer.title')}
          description={t('tasbih.afterPrayer.description')}
          isSelected={selectedId === AFTER_PRAYER_ROUND.id}
          onSelect={() => handleSelect(AFTER_PRAYER_ROUND.id)}
        />
        {phrases.map((phrase) => (
          <PhraseOption
            key={phrase.id}
            text={phrase.text}
            description={describePhrase(phrase)}
            isSelected={selectedId === phrase.id}
            onSelect={() => handleSelect(phrase.id)}
            onEdit={phrase.isPreset ? undefined : () => setEditedPhrase(phrase)}
          />
        ))}
      </View>
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
