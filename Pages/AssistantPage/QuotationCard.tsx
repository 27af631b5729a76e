// A quoted verse in the Quran font with its translation or tafsir, or an excerpt of a hadith.
import { formatVerseMarker } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import type { Quotation } from '../../Rules/assistant/answerBlocks';
import { detectLanguage } from '../../Rules/assistant/question';
import { AppText, ArabicText, VerseText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { formatSourceLabel } from './sourceLabel';

interface Props {
  quotation: Quotation;
}

export function QuotationCard({ quotation: { source, text, explanation } }: Props) {
  const locale = useLocale();
  const sourceLabel = formatSourceLabel(source, locale);
  const isVerse = source.collection === 'Quran';
  return (
    <Card>
      {isVerse ? (
        <VerseText testID="quoted-verse" size={23}>
          {text + formatVerseMarker(source.fromVerse)}
        </VerseText>
      ) : (
        <ArabicText size={21}>{`«… ${text} …»`}</ArabicText>
      )}
      {explanation !== undefined && (
        <AppText isScaled tone="mutedText" script={detectLanguage(explanation)} align="script">
          {explanation}
        </AppText>
      )}
      <AppText variant="caption" tone="accent" isBold>
        {isVerse ? sourceLabel : locale.t('assistant.excerpt', { source: sourceLabel })}
      </AppText>
    </Card>
  );
}
