// The expo-sensors adapter, with each platform's axis signs.
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createExpoCompass } from '../../Adapters/expoCompass';
import { getAngleDifference } from '../../Rules/qibla/angles';
import { calculateMagneticHeading } from '../../Rules/qibla/heading';
import { scaleVector, type Vector } from '../../Rules/qibla/vector';
import { simulateCompassSample } from '../standIns/simulateCompassSample';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const FIELD = { declination: 0, inclination: 66, strength: 49 };
const TILTS = [-45, -10, 0, 10, 45];
const ORIENTATIONS = [0, 1, 119, 250, 359].flatMap((heading) =>
  TILTS.flatMap((pitch) => TILTS.map((roll) => ({ heading, pitch, roll }))),
);

function emitMeasurement(sensor: typeof Accelerometer | typeof Magnetometer, vector: Vector): void {
  jest.mocked(sensor.addListener).mock.lastCall?.[0]({ ...vector, timestamp: 0 });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 1],
  ['ios', -1],
] as const)(
  'the heading is within 1° up to 45° of tilt on %s, where a flat device reads z = %d g',
  (platform, sign) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const listener = jest.fn();
    createExpoCompass().subscribeToSamples(listener);

    for (const orientation of ORIENTATIONS) {
      const { magneticField, up } = simulateCompassSample(orientation, FIELD);
      emitMeasurement(Accelerometer, scaleVector(up, sign));
      emitMeasurement(Magnetometer, magneticField);
      const heading = calculateMagneticHeading(listener.mock.lastCall[0]) ?? NaN;
      expect(Math.abs(getAngleDifference(heading, orientation.heading))).toBeLessThan(1);
    }
  },
);

test('emits no sample before the first accelerometer measurement', () => {
  const listener = jest.fn();
  createExpoCompass().subscribeToSamples(listener);
  emitMeasurement(Magnetometer, { x: 0, y: 20, z: -44 });
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing stops both sensors', () => {
  const unsubscribe = createExpoCompass().subscribeToSamples(jest.fn());
  unsubscribe();
  for (const sensor of [Accelerometer, Magnetometer]) {
    expect(jest.mocked(sensor.addListener).mock.results[0]?.value.remove).toHaveBeenCalledTimes(1);
  }
});

test('is unavailable without a magnetometer', async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValueOnce(false);
  expect(await createExpoCompass().isAvailable()).toBe(false);
});
