// The phrase being counted. Pressing it opens the picker, and a long phrase scrolls so that the tap area stays large.
import { ScrollView, StyleSheet, View } from 'react-native';
import { findPreset } from '../../Content/Tasbih/presets';
import { useLocale } from '../../Language/LocaleProvider';
import type { TasbihPhrase } from '../../Rules/tasbih/phrases';
import { CARD_RADIUS, SCREEN_PADDING } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { Touchable } from '../Components/Touchable';
import { PhraseText } from './PhraseText';

interface Props {
  phrase: TasbihPhrase;
  caption?: string;
  onPress: () => void;
}

/** A phrase with more characters than this, vowel marks included, is set smaller. */
const MAX_SHORT_PHRASE_LENGTH = 45;

export function PhraseCard({ phrase, caption, onPress }: Props) {
  const { t, language } = useLocale();
  const colors = useColors();
  const meaning = language === 'en' ? findPreset(phrase.id)?.meaning : undefined;
  return (
    <ScrollView style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable
        testID="tasbih-phrase"
        accessibilityHint={t('tasbih.picker.title')}
        onPress={onPress}
        style={styles.button}
      >
        <View style={styles.texts}>
          {caption !== undefined && (
            <AppText variant="caption" tone="accent" align="center">
              {caption}
            </AppText>
          )}
          <PhraseText isScaled align="center" size={phrase.text.length > MAX_SHORT_PHRASE_LENGTH ? 22 : 30}>
            {phrase.text}
          </PhraseText>
          {meaning !== undefined && (
            <AppText isScaled variant="caption" tone="mutedText" align="center">
              {meaning}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" />
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, maxHeight: '36%', margin: SCREEN_PADDING, marginBottom: 0, borderRadius: CARD_RADIUS },
  button: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingStart: 32, paddingEnd: 10 },
  texts: { flex: 1 },
});
