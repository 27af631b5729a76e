// Chooses between the real server and the stand-in's fixed reply or failures.
import { REMOTE_MODES } from '../../test/standIns/fakeRemoteAI';
import { devServices } from '../services';
import { PanelChoice, PanelSection } from './controls';

const { remoteAI } = devServices;

export function RemoteSection() {
  return (
    <PanelSection title="Assistant and transcription server">
      <PanelChoice values={REMOTE_MODES} initialValue={remoteAI.getMode()} onChange={remoteAI.setMode} />
    </PanelSection>
  );
}
