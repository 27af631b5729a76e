// The compass reading, from simulated sensor samples.
import fc from 'fast-check';
import { getAngleDifference } from '../../Rules/qibla/angles';
import { applyCompassSample, INITIAL_COMPASS_READING } from '../../Rules/qibla/compassReading';
import { calculateGeomagneticField } from '../../Rules/qibla/geomagneticField';
import type { CompassSample } from '../../Rules/qibla/heading';
import { LONDON } from '../prayer/locations';
import { simulateCompassSample } from '../standIns/simulateCompassSample';

const TIMESTAMP = Date.UTC(2027, 0, 1);
const FIELD = calculateGeomagneticField(LONDON, TIMESTAMP);
const QIBLA_BEARING = 119;
const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

function createSample(heading: number, strengthRatio = 1): CompassSample {
  return simulateCompassSample({ heading }, { ...FIELD, strength: FIELD.strength * strengthRatio });
}

function repeatSample(sample: CompassSample): CompassSample[] {
  return Array.from({ length: 40 }, () => sample);
}

function applySamples(samples: CompassSample[], field = FIELD) {
  return samples.reduce(
    (reading, sample) => applyCompassSample(reading, sample, field, QIBLA_BEARING),
    INITIAL_COMPASS_READING,
  );
}

describe('heading', () => {
  test.each([
    ['top', { x: 0, y: 20, z: -44 }, 0],
    ['left', { x: -20, y: 0, z: -44 }, 90],
    ['bottom', { x: 0, y: -20, z: -44 }, 180],
    ['right', { x: 20, y: 0, z: -44 }, 270],
  ])('follows from north lying toward the %s edge of a flat device', (_edge, magneticField, expected) => {
    const reading = applySamples([{ magneticField, up: { x: 0, y: 0, z: 1 } }], { ...FIELD, declination: 0 });
    expect(reading.heading).toBeCloseTo(expected);
  });

  test('is 347.5° true when the device points to magnetic north at a declination of 12.5° west', () => {
    const sample = { magneticField: { x: 0, y: 20, z: -44 }, up: { x: 0, y: 0, z: 1 } };
    const { heading } = applySamples([sample], { ...FIELD, declination: -12.5 });
    expect(getAngleDifference(heading!, 347.5)).toBeCloseTo(0);
  });

  test('is within 1° of true at any location with up to 45° of pitch and roll', () => {
    const tilt = fc.integer({ min: -45, max: 45 });
    const orientations = fc.record({ heading: fc.integer({ min: 0, max: 359 }), pitch: tilt, roll: tilt });
    const locations = fc.record({ lat: fc.integer({ min: -55, max: 78 }), lng: fc.integer({ min: -180, max: 180 }) });
    const property = fc.property(orientations, locations, (orientation, coordinates) => {
      const field = calculateGeomagneticField(coordinates, TIMESTAMP);
      const { heading } = applySamples([simulateCompassSample(orientation, field)], field);
      expect(Math.abs(getAngleDifference(heading ?? NaN, orientation.heading))).toBeLessThan(1);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('crosses north by the shorter arc', () => {
    expect(applySamples([createSample(358), createSample(2)]).heading).toBeCloseTo(359);
  });

  test('stays continuous after crossing north', () => {
    expect(applySamples([createSample(358), ...repeatSample(createSample(2))]).heading).toBeCloseTo(362);
  });

  test('attenuates ±4° of sensor noise to under 1°', () => {
    const noisySamples = Array.from({ length: 40 }, (_, index) => createSample(index % 2 === 0 ? 86 : 94));
    expect(Math.abs(applySamples(noisySamples).heading! - 90)).toBeLessThan(1);
  });

  test.each([
    ['a zero magnetic field', { ...createSample(0), magneticField: ZERO_VECTOR }],
    ['free fall', { ...createSample(0), up: ZERO_VECTOR }],
  ])('keeps its last value during %s', (_name, sample) => {
    expect(applySamples([createSample(90), sample])).toMatchObject({
      heading: expect.closeTo(90),
      guidance: 'noHeading',
    });
  });
});

describe('guidance', () => {
  test.each([
    [95, 'turnRight', 24],
    [150, 'turnLeft', -31],
    [350, 'turnRight', 129],
    [118, 'facing', 1],
  ])('at heading %d° is %s', (heading, guidance, turnDegrees) => {
    expect(applySamples([createSample(heading)])).toMatchObject({ guidance, turnDegrees: expect.closeTo(turnDegrees) });
  });

  test('remains facing through a 4° drift', () => {
    expect(applySamples([createSample(119), ...repeatSample(createSample(123))]).guidance).toBe('facing');
  });

  test('stops facing after an 8° drift', () => {
    expect(applySamples([createSample(119), ...repeatSample(createSample(127))]).guidance).toBe('turnLeft');
  });

  test('is holdFlat for an upright device', () => {
    expect(applySamples([simulateCompassSample({ heading: 119, pitch: 85 }, FIELD)]).guidance).toBe('holdFlat');
  });
});

describe('calibration', () => {
  test('is not needed for a steady field near the model strength', () => {
    expect(applySamples(repeatSample(createSample(0, 1.1))).needsCalibration).toBe(false);
  });

  test.each([0, 0.5, 2])('is needed at %d times the model strength', (strengthRatio) => {
    expect(applySamples([createSample(0, strengthRatio)]).needsCalibration).toBe(true);
  });

  test('is needed for a plausible but unsteady strength', () => {
    expect(applySamples([createSample(0, 0.85), createSample(0, 1.15)]).needsCalibration).toBe(true);
  });

  test('is no longer needed after two steady seconds', () => {
    expect(applySamples([createSample(0, 2), ...repeatSample(createSample(0))]).needsCalibration).toBe(false);
  });

  test('must be complete before facing is confirmed', () => {
    expect(applySamples([createSample(QIBLA_BEARING, 2)]).guidance).toBe('unconfirmed');
  });
});
