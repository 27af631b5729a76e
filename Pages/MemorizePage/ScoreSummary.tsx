// The score in a ring, beside the number of correct, wrong, missing and added words.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { calculateDisplayScore, countWords, type WordResult } from '../../Rules/memorization/score';
import { useTheme } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { ProgressRing } from '../Components/ProgressRing';
import { WORD_MARKS } from './wordMarks';

interface Props {
  diff: WordResult[];
}

const WORD_KINDS = ['correct', 'wrong', 'missing', 'added'] as const;

export function ScoreSummary({ diff }: Props) {
  const { t } = useLocale();
  const { palette } = useTheme();
  const score = calculateDisplayScore(diff);
  const counts = countWords(diff);
  const scoreLabel = t('memorization.result.score', { value: score });

  useEffect(() => AccessibilityInfo.announceForAccessibility(scoreLabel), [scoreLabel]);

  return (
    <View style={styles.summary}>
      <ProgressRing size={112} progress={score / 100}>
        <AppText
          testID="memorize-score"
          aria-label={scoreLabel}
          isBold
          size={28}
          align="center"
          allowFontScaling={false}
        >
          {t('memorization.percent', { value: score })}
        </AppText>
      </ProgressRing>
      <View style={styles.legend}>
        {WORD_KINDS.filter((kind) => kind !== 'added' || counts.added > 0).map((kind) => {
          const color = palette[WORD_MARKS[kind].colorToken];
          return (
            <View key={kind} style={styles.legendRow}>
              <Icon name={WORD_MARKS[kind].icon} size={18} color={color} />
              <AppText variant="caption" style={{ color }}>
                {t(`memorization.result.${kind}`, { value: counts[kind] })}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 22, paddingTop: 16 },
  legend: { minHeight: 100, justifyContent: 'space-evenly' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
