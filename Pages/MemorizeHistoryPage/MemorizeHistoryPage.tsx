// The memorization history: scores by range, and the words most often missed.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import type { StackPageProps } from '../../routes';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { DomedTabs } from '../Components/DomedTabs';
import { SheetScreen } from '../Components/SheetScreen';
import { MissedWordList } from './MissedWordList';
import { RangeScoreList } from './RangeScoreList';

const TABS = ['scores', 'missedWords'] as const;

export function MemorizeHistoryPage({ navigation }: StackPageProps<'MemorizeHistory'>) {
  const { t } = useLocale();
  const [tab, setTab] = useState<(typeof TABS)[number]>('scores');
  const options = TABS.map((value) => ({ value, label: t(`memorization.history.${value}`) }));

  function openRange({ surah, fromVerse, toVerse }: VerseRange) {
    navigation.popTo('Memorize', { surah, from: fromVerse, to: toVerse });
  }

  return (
    <SheetScreen
      title={t('memorization.history.title')}
      header={<DomedTabs options={options} value={tab} onChange={setTab} />}
    >
      {tab === 'scores' ? (
        <RangeScoreList
          onOpenRange={openRange}
          onStart={() => navigation.popTo('Memorize', undefined, { merge: true })}
        />
      ) : (
        <MissedWordList onOpenRange={openRange} />
      )}
    </SheetScreen>
  );
}
