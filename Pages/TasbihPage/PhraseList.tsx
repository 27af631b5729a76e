// The choices of what to count: the after-prayer round, the user's own phrases and the presets.
import { StyleSheet, View } from 'react-native';
import { AFTER_PRAYER_ROUND, findPreset } from '../../Content/Tasbih/presets';
import { useLocale } from '../../Language/LocaleProvider';
import type { TasbihPhrase } from '../../Rules/tasbih/phrases';
import { PhraseOption } from './PhraseOption';

interface Props {
  phrases: TasbihPhrase[];
  selectedId: string;
  onSelect: (id: string) => void;
  onEdit: (phrase: TasbihPhrase) => void;
}

export function PhraseList({ phrases, selectedId, onSelect, onEdit }: Props) {
  const { t, language } = useLocale();

  function describePhrase({ id, goal }: TasbihPhrase): string {
    const goalText = t('tasbih.goal.button', { goal });
    const preset = findPreset(id);
    return preset && language === 'en' ? `${preset.meaning}\n${goalText}` : goalText;
  }

  return (
    <View role="radiogroup" aria-label={t('tasbih.picker.title')} style={styles.list}>
      <PhraseOption
        testID="tasbih-after-prayer"
        text={t('tasbih.afterPrayer.title')}
        description={t('tasbih.afterPrayer.description')}
        isSelected={selectedId === AFTER_PRAYER_ROUND.id}
        onSelect={() => onSelect(AFTER_PRAYER_ROUND.id)}
      />
      {phrases.map((phrase) => (
        <PhraseOption
          key={phrase.id}
          text={phrase.text}
          description={describePhrase(phrase)}
          isSelected={selectedId === phrase.id}
          onSelect={() => onSelect(phrase.id)}
          onEdit={phrase.isPreset ? undefined : () => onEdit(phrase)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
