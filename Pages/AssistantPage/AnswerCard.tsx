// One answer on a pale page: its text, quotations and sources. Text that has no source is never shown.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { parseAnswer } from '../../Rules/assistant/answerBlocks';
import type { ChatMessage } from '../../Rules/assistant/chat';
import { detectLanguage } from '../../Rules/assistant/question';
import { FRAME_RADIUS } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText, type AppTextProps } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { QuotationCard } from './QuotationCard';
import { SourceList } from './SourceList';

interface Props {
  answer: ChatMessage;
}

const TEXT_BLOCK_PROPS = {
  heading: { role: 'heading', variant: 'heading', tone: 'accent', isScaled: true },
  paragraph: { isScaled: true, selectable: true },
  note: { variant: 'caption', tone: 'mutedText', isScaled: true },
} satisfies Record<string, AppTextProps>;

function AnswerBlocks({ text }: { text: string }) {
  return parseAnswer(text).map((block, index) =>
    block.type === 'quotation' ? (
      <QuotationCard key={index} quotation={block} />
    ) : (
      <AppText key={index} script={detectLanguage(block.text)} align="script" {...TEXT_BLOCK_PROPS[block.type]}>
        {block.text}
      </AppText>
    ),
  );
}

export const AnswerCard = memo(function AnswerCard({ answer }: Props) {
  const { t } = useLocale();
  const { palette } = useTheme();
  return (
    <SurfaceContext value="page">
      <View testID="chat-answer" style={[styles.page, { backgroundColor: palette.page }]}>
        {answer.sources.length > 0 ? (
          <>
            <AnswerBlocks text={answer.text} />
            <SourceList answer={answer} />
          </>
        ) : (
          <View style={styles.noSource}>
            <Icon name="book-search-outline" tone="accent" />
            <AppText style={styles.noSourceText}>{t('assistant.noSource')}</AppText>
          </View>
        )}
      </View>
    </SurfaceContext>
  );
});

const styles = StyleSheet.create({
  page: { gap: 8, padding: 18, borderRadius: FRAME_RADIUS },
  noSource: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  noSourceText: { flex: 1 },
});
