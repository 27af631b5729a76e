// One choice in the phrase picker, with an edit button if the phrase is the user's own.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { IconButton } from '../Components/IconButton';
import { Touchable } from '../Components/Touchable';
import { PhraseText } from './PhraseText';

interface Props {
  text: string;
  description: string;
  isSelected: boolean;
  testID?: string;
  onSelect: () => void;
  onEdit?: () => void;
}

export function PhraseOption({ text, description, isSelected, testID, onSelect, onEdit }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.card }]}>
      <Touchable testID={testID} role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.option}>
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} tone={isSelected ? 'accent' : 'mutedText'} />
        <View style={styles.texts}>
          <PhraseText size={20}>{text}</PhraseText>
          <AppText variant="caption" tone="mutedText">
            {description}
          </AppText>
        </View>
      </Touchable>
      {onEdit && <IconButton icon="pencil-outline" label={t('tasbih.picker.edit', { text })} onPress={onEdit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 6, borderRadius: CARD_RADIUS },
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 10 },
  texts: { flex: 1 },
});
