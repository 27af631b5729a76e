// The questions and answers, oldest first. A new answer is scrolled to its beginning rather than its end.
import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { loadEarlierMessages } from '../../Redux/thunks/assistant';
import { groupExchanges } from '../../Rules/assistant/chat';
import { detectLanguage } from '../../Rules/assistant/question';
import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { showToast } from '../Components/Toast';
import { AnswerCard } from './AnswerCard';
import { RequestNotice } from './RequestNotice';

interface Props {
  isDisabled: boolean;
  onRetry: () => void;
}

export function ExchangeList({ isDisabled, onRetry }: Props) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const messages = useAppSelector((state) => state.assistant.messages);
  const hasEarlierMessages = useAppSelector((state) => state.assistant.hasEarlierMessages);
  const requestStatus = useAppSelector((state) => state.assistant.requestStatus);
  const scrollView = useRef<ScrollView>(null);
  const scrolledContentKey = useRef('');
  const exchanges = groupExchanges(messages);

  /** Scrolls once for each change of the last exchange, and not when earlier messages move it down. */
  function scrollToLastExchange({ nativeEvent }: LayoutChangeEvent) {
    const contentKey = `${messages.at(-1)?.id} ${requestStatus}`;
    if (contentKey === scrolledContentKey.current) return;
    scrolledContentKey.current = contentKey;
    // Android runs a scroll command before it mounts this layout, and would clamp `y` to the previous content height.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: false }));
  }

  function showEarlierMessages() {
    dispatch(loadEarlierMessages()).catch(() => showToast(t('common.loadFailed')));
  }

  return (
    <ScrollView
      ref={scrollView}
      // A browser scrolls by keyboard only what can take focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      contentContainerStyle={styles.content}
    >
      <View collapsable={false}>
        {hasEarlierMessages && (
          <Button
            testID="assistant-earlier"
            kind="plain"
            icon="history"
            label={t('assistant.showEarlier')}
            onPress={showEarlierMessages}
          />
        )}
      </View>
      {exchanges.map(({ question, answer }, index) => {
        const isLast = index === exchanges.length - 1;
        return (
          <View key={question.id} onLayout={isLast ? scrollToLastExchange : undefined} style={styles.exchange}>
            <Card testID="chat-question" style={styles.question}>
              <AppText selectable isScaled script={detectLanguage(question.text)} align="script">
                {question.text}
              </AppText>
            </Card>
            {answer && <AnswerCard answer={answer} />}
            {!answer && isLast && !isDisabled && <RequestNotice status={requestStatus} onRetry={onRetry} />}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 12, paddingBottom: 8 },
  exchange: { gap: 10, paddingTop: 20 },
  question: { alignSelf: 'flex-end', maxWidth: '86%', marginEnd: 6, paddingVertical: 10 },
});
