// Adds sample history to the database.
import { useState } from 'react';
import { startApp } from '../../start';
import { addSampleHistory } from '../sampleHistory';
import { devServices } from '../services';
import { PanelButton, PanelSection, PanelText } from './controls';

export function HistorySection() {
  const [statusText, setStatusText] = useState('');

  async function addHistory(dayCount: number) {
    setStatusText('Adding…');
    const { store } = await startApp(devServices);
    await store.dispatch(addSampleHistory(dayCount));
    setStatusText(`Added ${dayCount} days.`);
  }

  return (
    <PanelSection title="Sample history">
      <PanelButton label="30 days" onPress={() => void addHistory(30)} />
      <PanelButton label="10 years" onPress={() => void addHistory(3652)} />
      <PanelText>{statusText}</PanelText>
    </PanelSection>
  );
}
