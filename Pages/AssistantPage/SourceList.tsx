// The sources of an answer, and the button that copies it. A Quran source opens the reader.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useServices } from '../../Redux/hooks';
import { formatAnswerForClipboard } from '../../Rules/assistant/answerBlocks';
import type { ChatMessage } from '../../Rules/assistant/chat';
import { parseSource } from '../../Rules/assistant/sources';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { IconButton } from '../Components/IconButton';
import { showToast } from '../Components/Toast';
import { Touchable } from '../Components/Touchable';
import { formatSourceLabel } from './sourceLabel';

interface Props {
  answer: ChatMessage;
}

function SourceChip({ sourceText }: { sourceText: string }) {
  const locale = useLocale();
  const colors = useColors();
  const navigation = useNavigation();
  const source = parseSource(sourceText);
  const label = source ? formatSourceLabel(source, locale) : sourceText;

  if (source?.collection !== 'Quran') {
    return (
      <View testID="chat-source" style={[styles.chip, { backgroundColor: colors.card }]}>
        <AppText variant="caption">{label}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      testID="chat-source"
      accessibilityHint={locale.t('assistant.openInReader')}
      onPress={() => navigation.navigate('Reader', { surah: source.surah, verse: source.fromVerse })}
      style={[styles.chip, styles.link, { borderColor: colors.accent }]}
    >
      <Icon name="book-open-page-variant-outline" size={18} tone="accent" />
      <AppText variant="caption" tone="accent" isBold>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SourceList({ answer }: Props) {
  const { t } = useLocale();
  const { device } = useServices();

  async function copyAnswer() {
    await device.copyText(`${formatAnswerForClipboard(answer.text)}\n\n${t('assistant.disclaimer')}`);
    showToast(t('assistant.copied'));
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label" isBold>
          {t('assistant.sources')}
        </AppText>
        <IconButton icon="content-copy" iconSize={20} tone="accent" label={t('assistant.copy')} onPress={copyAnswer} />
      </View>
      <View style={styles.chips}>
        {answer.sources.map((sourceText) => (
          <SourceChip key={sourceText} sourceText={sourceText} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: TOUCH_TARGET / 2,
  },
  link: { borderWidth: 1 },
});
