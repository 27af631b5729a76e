// The expo-network adapter, against mocks of the library and of AppState.
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createExpoNetwork } from '../../Adapters/expoNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test('reads the connection state again when the app becomes active', async () => {
  const listener = jest.fn();
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  createExpoNetwork().watchConnection(listener);

  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  handleAppStateChange('active');
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
