// Turns and tilts the simulated phone in the geomagnetic field of the app's location.
import { useState } from 'react';
import { normalizeAngle } from '../../Rules/qibla/angles';
import { startApp } from '../../start';
import { simulateCompassSample } from '../../test/standIns/simulateCompassSample';
import { devServices } from '../services';
import { PanelButton, PanelSection, PanelText } from './controls';

const { compass } = devServices;

const TURN_STEPS = [-45, -10, -1, 1, 10, 45];
const TOGGLE_LABELS = { isTilted: 'tilted 30°', isNearMagnet: 'near a magnet', hasNoSensor: 'no sensor' };
const TOGGLE_NAMES = Object.keys(TOGGLE_LABELS) as (keyof typeof TOGGLE_LABELS)[];

// Module state, because the section unmounts when the panel closes.
let currentSimulation = { heading: 0, isTilted: false, isNearMagnet: false, hasNoSensor: false };

type Simulation = typeof currentSimulation;

async function applySimulation(simulation: Simulation): Promise<void> {
  currentSimulation = simulation;
  compass.setAvailable(!simulation.hasNoSensor);
  const { calculateGeomagneticField } = await import('../../Rules/qibla/geomagneticField');
  const { location } = (await startApp(devServices)).store.getState().prayer;
  if (!location) return;

  const field = calculateGeomagneticField(location, devServices.clock.getTime());
  const strength = simulation.isNearMagnet ? field.strength * 2 : field.strength;
  const orientation = { heading: simulation.heading, pitch: simulation.isTilted ? 30 : 0 };
  compass.setSample(simulateCompassSample(orientation, { ...field, strength }));
}

export function CompassSection() {
  const [simulation, setSimulation] = useState(currentSimulation);

  function changeSimulation(changes: Partial<Simulation>) {
    const newSimulation = { ...simulation, ...changes };
    setSimulation(newSimulation);
    void applySimulation(newSimulation);
  }

  return (
    <PanelSection title={`Compass (heading ${simulation.heading}°)`}>
      {TURN_STEPS.map((degrees) => (
        <PanelButton
          key={degrees}
          label={`${degrees > 0 ? '+' : ''}${degrees}°`}
          onPress={() => changeSimulation({ heading: normalizeAngle(simulation.heading + degrees) })}
        />
      ))}
      {TOGGLE_NAMES.map((name) => (
        <PanelButton
          key={name}
          label={TOGGLE_LABELS[name]}
          isSelected={simulation[name]}
          onPress={() => changeSimulation({ [name]: !simulation[name] })}
        />
      ))}
      <PanelText>The Qibla tab checks for a sensor when it opens.</PanelText>
    </PanelSection>
  );
}
