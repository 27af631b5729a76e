// Sets what the stand-in locator reports, and moves the app there.
import { useState } from 'react';
import { findDeviceLocation } from '../../Redux/thunks/deviceLocation';
import { locationChosen } from '../../Redux/slices/prayer';
import { startApp } from '../../start';
import type { FakePosition } from '../../test/standIns/fakeLocator';
import { devServices } from '../services';
import { PanelButton, PanelChoice, PanelSection, PanelText } from './controls';

const { locator } = devServices;

const POSITIONS = {
  Cairo: { lat: 30.0444, lng: 31.2357 },
  Makkah: { lat: 21.4225, lng: 39.8262 },
  Istanbul: { lat: 41.0082, lng: 28.9784 },
  'East London': { lat: 51.5175, lng: -0.0653 },
  'New York': { lat: 40.7128, lng: -74.006 },
  Tromsø: { lat: 69.6492, lng: 18.9553 },
  Apia: { lat: -13.8333, lng: -171.7667 },
  'no fix': 'pending',
  'location off': 'unavailable',
} satisfies Record<string, FakePosition>;

type LocatorState = 'browser' | 'denied' | keyof typeof POSITIONS;

const LOCATOR_STATES = ['browser', 'denied', ...Object.keys(POSITIONS)] as LocatorState[];

function setLocatorState(state: LocatorState) {
  if (state === 'browser' || state === 'denied') {
    locator.setPermission(state === 'denied' ? 'denied' : null);
    locator.setPosition(null);
  } else {
    locator.setPermission('granted');
    locator.setPosition(POSITIONS[state]);
  }
}

export function LocationSection() {
  const [status, setStatus] = useState('"Use my location" in the app reads the choice above.');

  async function applyPosition() {
    const { store } = await startApp(devServices);
    const result = await store.dispatch(findDeviceLocation());
    if (result.ok) store.dispatch(locationChosen(result.location));
    setStatus(result.ok ? `Location: ${result.location.name.en}` : `Failure: ${result.failure}`);
  }

  return (
    <PanelSection title="Position and its permission">
      <PanelChoice values={LOCATOR_STATES} initialValue="browser" onChange={setLocatorState} />
      <PanelText>{status}</PanelText>
      <PanelButton label="Set as the app's location" onPress={() => void applyPosition()} />
    </PanelSection>
  );
}
