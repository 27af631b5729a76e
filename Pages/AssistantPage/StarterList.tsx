// The empty chat: what the assistant does, and questions to start with.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { EmptyState } from '../Components/EmptyState';
import { Icon } from '../Components/Icon';
import { ScrollContent } from '../Components/ScrollContent';
import { Touchable } from '../Components/Touchable';

interface Props {
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

const STARTERS = [
  { key: 'wudu', icon: 'water-outline' },
  { key: 'fasting', icon: 'moon-waning-crescent' },
  { key: 'travel', icon: 'bag-suitcase-outline' },
  { key: 'verse', icon: 'book-open-page-variant-outline' },
] as const;

export function StarterList({ isDisabled, onAsk }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <ScrollContent>
      <EmptyState
        icon="chat-question-outline"
        title={t('assistant.welcome.title')}
        message={t('assistant.welcome.message')}
      />
      <View style={styles.starters}>
        {STARTERS.map(({ key, icon }) => {
          const question = t(`assistant.starters.${key}`);
          return (
            <Touchable
              key={key}
              testID={`starter-${key}`}
              disabled={isDisabled}
              onPress={() => onAsk(question)}
              style={[styles.starter, { backgroundColor: colors.card }]}
            >
              <Icon name={icon} size={22} tone="accent" />
              <AppText style={styles.question}>{question}</AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  starters: { gap: 8 },
  starter: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
  question: { flex: 1 },
});
