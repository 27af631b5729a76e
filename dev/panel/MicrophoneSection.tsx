// Switches between the real microphone and its stand-in.
import { devServices } from '../services';
import { PanelButton, PanelChoice, PanelSection } from './controls';

const { recorder } = devServices;

export function MicrophoneSection() {
  return (
    <PanelSection title="Microphone">
      <PanelChoice
        values={['real', 'simulated', 'denied', 'busy']}
        initialValue={recorder.getMode()}
        onChange={recorder.setMode}
      />
      <PanelButton label="Recording +110 s" onPress={() => recorder.advanceDuration(110_000)} />
    </PanelSection>
  );
}
