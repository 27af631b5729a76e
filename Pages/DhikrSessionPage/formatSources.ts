// Writes a card's sources as lines of text, each grade with its grader.
import type { Citation, Evidence, Grading } from '../../Content/Adhkar/types';
import type { Locale } from '../../Language/locale';

function formatGrading({ grade, grader }: Grading, { t }: Locale): string {
  return t('adhkar.source.grading', {
    grade: t(`adhkar.source.grades.${grade}`),
    grader: t(`adhkar.source.graders.${grader}`),
  });
}

function formatCitation({ book, number, grading }: Citation, locale: Locale): string {
  const { t, isRtl, formatDigits } = locale;
  // Arabic editions do not letter the narrations of one number. The space puts the volume to the right of the page.
  const numberText = isRtl ? formatDigits(number.replace(/[a-z]$/, '').replace('/', '/\u00A0')) : number;
  const source = `${t(`adhkar.source.books.${book}`)} ${numberText}`;
  return grading ? t('adhkar.source.gradedCitation', { source, grading: formatGrading(grading, locale) }) : source;
}

export function formatSources({ citations, hisnGrading, hisnCitation }: Evidence, locale: Locale): string[] {
  const lines = citations.map((citation) => formatCitation(citation, locale));
  if (hisnGrading) {
    lines.push(locale.t('adhkar.source.opposingGrading', { grading: formatGrading(hisnGrading, locale) }));
  }
  if (hisnCitation) {
    lines.push(locale.t('adhkar.source.citedInHisn', { source: formatCitation(hisnCitation, locale) }));
  }
  return lines;
}
