// The tasbih: a counter and its history under two domed tabs.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { DomedTabs } from '../Components/DomedTabs';
import { SheetScreen } from '../Components/SheetScreen';
import { CounterView } from './CounterView';
import { HistoryList } from './HistoryList';

const TABS = ['counter', 'history'] as const;

export function TasbihPage() {
  const { t } = useLocale();
  const [tab, setTab] = useState<(typeof TABS)[number]>('counter');
  const options = TABS.map((value) => ({ value, label: t(`tasbih.tabs.${value}`) }));
  return (
    <SheetScreen title={t('tasbih.title')} header={<DomedTabs options={options} value={tab} onChange={setTab} />}>
      {tab === 'counter' ? <CounterView /> : <HistoryList onStartCounting={() => setTab('counter')} />}
    </SheetScreen>
  );
}
