// One verse of a result: correct words in green, wrong ones in red over what was heard, missing ones struck through.
import { StyleSheet, View } from 'react-native';
import { formatVerseMarker } from '../../Content/Quran/verses';
import type { Locale } from '../../Language/locale';
import { useLocale } from '../../Language/LocaleProvider';
import type { WordResult } from '../../Rules/memorization/score';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { useTheme } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { PlayableVerse } from './PlayableVerse';
import { WORD_MARKS } from './wordMarks';
import { WordRow } from './WordRow';

interface Props {
  reference: VerseReference;
  words: WordResult[];
}

function describeMistakes(words: WordResult[], t: Locale['t']): string {
  const descriptions = words.flatMap(({ text: word, status, heard, addedAfter }) => [
    status === 'wrong' && t('memorization.result.wrongWord', { word, heard }),
    status === 'missing' && t('memorization.result.missingWord', { word }),
    addedAfter && t('memorization.result.addedWord', { word, added: addedAfter }),
  ]);
  return descriptions.filter(Boolean).join('. ') || t('memorization.result.verseCorrect');
}

function HeardCaption({ label, text }: { label: string; text: string }) {
  return (
    <View style={styles.caption}>
      <AppText variant="label" size={14} tone="danger">
        {label}
      </AppText>
      <AppText isScaled script="ar" size={17} tone="danger" align="center" style={styles.heardText}>
        {text}
      </AppText>
    </View>
  );
}

export function MarkedVerse({ reference, words }: Props) {
  const { t } = useLocale();
  const { palette } = useTheme();

  return (
    <PlayableVerse reference={reference} description={describeMistakes(words, t)}>
      <WordRow>
        {words.map(({ index, text, status, heard, addedAfter }) => (
          <WordRow key={index}>
            <View testID={`word-${status}`} style={styles.word}>
              <VerseText
                style={[
                  { color: palette[WORD_MARKS[status].colorToken] },
                  status === 'wrong' && [styles.wrong, { backgroundColor: palette.dangerBackground }],
                  status === 'missing' && styles.missing,
                ]}
              >
                {text}
              </VerseText>
              {heard !== undefined && <HeardCaption label={t('memorization.result.heardLabel')} text={heard} />}
            </View>
            {index === words.length - 1 && <VerseText>{formatVerseMarker(reference.verse).trim()}</VerseText>}
            {addedAfter !== undefined && (
              <View testID="word-added" style={[styles.added, { borderColor: palette.danger }]}>
                <HeardCaption label={t('memorization.result.addedLabel')} text={addedAfter} />
              </View>
            )}
          </WordRow>
        ))}
      </WordRow>
    </PlayableVerse>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%', alignItems: 'center' },
  wrong: { overflow: 'hidden', paddingHorizontal: 6, borderRadius: 12 },
  missing: { textDecorationLine: 'line-through' },
  added: {
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 12,
  },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  heardText: { flexShrink: 1 },
});
