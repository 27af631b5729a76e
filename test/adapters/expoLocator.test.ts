// The expo-location adapter, against a mock of the library.
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { createExpoLocator } from '../../Adapters/expoLocator';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each(['granted', 'denied'])('requestPermission reports a foreground permission that is %s', async (status) => {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ status });
  expect(await createExpoLocator().requestPermission()).toBe(status);
});

test('getPosition returns only the coordinates', async () => {
  (getCurrentPositionAsync as jest.Mock).mockResolvedValue({ coords: { latitude: 30, longitude: 31, altitude: 20 } });
  expect(await createExpoLocator().getPosition()).toEqual({ lat: 30, lng: 31 });
});

test('getPosition requests balanced accuracy', async () => {
  (getCurrentPositionAsync as jest.Mock).mockClear().mockResolvedValue({ coords: { latitude: 30, longitude: 31 } });
  await createExpoLocator().getPosition();
  expect(getCurrentPositionAsync).toHaveBeenCalledWith(expect.objectContaining({ accuracy: Accuracy.Balanced }));
});
