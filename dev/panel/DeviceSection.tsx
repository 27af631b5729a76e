// Switches the stand-in connection and makes database writes fail.
import { devServices } from '../services';
import { PanelChoice, PanelSection } from './controls';

const { network, sqlFile } = devServices;

export function DeviceSection() {
  return (
    <PanelSection title="Connection and disk">
      <PanelChoice
        values={['online', 'offline']}
        initialValue={network.isOnline() ? 'online' : 'offline'}
        onChange={(value) => network.setOnline(value === 'online')}
      />
      <PanelChoice
        values={['disk free', 'disk full']}
        initialValue={sqlFile.isDiskFull() ? 'disk full' : 'disk free'}
        onChange={(value) => sqlFile.setDiskFull(value === 'disk full')}
      />
    </PanelSection>
  );
}
