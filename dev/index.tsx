// The dev entry point: hands stand-ins to the app and overlays the control panel.
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { startApp } from '../start';
import { DueAlertBanner } from './DueAlertBanner';
import { DevPanel } from './panel/DevPanel';
import { RecitationBadge } from './RecitationBadge';
import { RemoteBadge } from './RemoteBadge';
import { addSampleHistory } from './sampleHistory';
import { devServices } from './services';

const devGlobals = { ...devServices, getApp: () => startApp(devServices), addSampleHistory };

declare global {
  var zulfaDev: typeof devGlobals;
}

globalThis.zulfaDev = devGlobals;

function DevApp() {
  return (
    <>
      <App services={devServices} />
      <RecitationBadge />
      <RemoteBadge />
      <DueAlertBanner />
      <DevPanel />
    </>
  );
}

registerRootComponent(DevApp);
