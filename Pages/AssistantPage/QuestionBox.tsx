// The question input, its character counter, and the button that sends the question or stops waiting.
import { Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { draftChanged, requestCancelled } from '../../Redux/slices/assistant';
import { findQuestionError, getQuestionLength, MAX_QUESTION_LENGTH } from '../../Rules/assistant/question';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { AppTextInput } from '../Components/AppTextInput';
import { ErrorText } from '../Components/ErrorText';
import { IconButton } from '../Components/IconButton';

interface Props {
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

export function QuestionBox({ isDisabled, onAsk }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.assistant.draft);
  const isWaiting = useAppSelector((state) => state.assistant.requestStatus === 'waiting');
  const error = findQuestionError(draft);
  const isTooLong = error === 'questionTooLong';
  const buttonStyle = [styles.button, { backgroundColor: colors.accent }];

  return (
    <View>
      <View style={styles.row}>
        {/* No maxLength: it would silently cut the end off pasted text. */}
        <AppTextInput
          testID="assistant-question"
          aria-label={t('assistant.questionLabel')}
          placeholder={t('assistant.placeholder')}
          multiline
          readOnly={isDisabled}
          value={draft}
          onChangeText={(text) => dispatch(draftChanged(text))}
          style={[
            styles.input,
            { backgroundColor: colors.card, borderColor: isTooLong ? colors.danger : colors.outline },
          ]}
        />
        {isWaiting ? (
          <IconButton
            testID="assistant-stop"
            icon="stop"
            tone="onAccent"
            label={t('assistant.stop')}
            onPress={() => dispatch(requestCancelled())}
            style={buttonStyle}
          />
        ) : (
          <IconButton
            testID="assistant-send"
            icon="arrow-up"
            tone="onAccent"
            label={t('assistant.send')}
            disabled={isDisabled || error !== null}
            onPress={() => onAsk(draft)}
            style={buttonStyle}
          />
        )}
      </View>
      <View style={styles.status}>
        <View style={styles.error}>
          <ErrorText message={isTooLong ? t('assistant.tooLong', { max: MAX_QUESTION_LENGTH }) : undefined} />
        </View>
        <AppText testID="assistant-counter" variant="caption" tone={isTooLong ? 'danger' : 'mutedText'}>
          {t('assistant.counter', { length: getQuestionLength(draft), max: MAX_QUESTION_LENGTH })}
        </AppText>
      </View>
    </View>
  );
}

const BUTTON_SIZE = 50;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: BUTTON_SIZE / 2,
    borderWidth: 1,
    // A multiline input grows with its text on a phone. A browser needs this to do the same.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  status: { flexDirection: 'row', gap: 8, paddingTop: 2, paddingStart: 18, paddingEnd: 4 },
  error: { flex: 1 },
});
