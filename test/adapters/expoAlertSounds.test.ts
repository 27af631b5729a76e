// The expo-audio adapter for alert sound playback.
import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { createExpoAlertSounds } from '../../Adapters/expoAlertSounds';

jest.mock('../../Adapters/alertSoundAssets', () => ({ getSoundAsset: () => 1 }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

function getFirstPlayer() {
  return jest.mocked(createAudioPlayer).mock.results[0]?.value;
}

function emitStatus(status: Partial<AudioStatus>): void {
  getFirstPlayer().addListener.mock.lastCall[1](status);
}

beforeEach(() => jest.clearAllMocks());

test('releases the player when playback finishes', async () => {
  const playback = createExpoAlertSounds().playSound('tone');
  emitStatus({ didJustFinish: true });
  await playback;
  expect(getFirstPlayer().release).toHaveBeenCalledTimes(1);
});

test('a second sound stops the first', async () => {
  const alertSounds = createExpoAlertSounds();
  const firstPlayback = alertSounds.playSound('adhan');
  void alertSounds.playSound('tone');
  await firstPlayback;
  expect(getFirstPlayer().pause).toHaveBeenCalledTimes(1);
});

test('rejects when the player reports an error', async () => {
  const playback = createExpoAlertSounds().playSound('adhan');
  emitStatus({ error: 'decoder failure' });
  await expect(playback).rejects.toThrow('decoder failure');
});

test('does not start a sound that was stopped before the audio mode was set', async () => {
  const alertSounds = createExpoAlertSounds();
  const playback = alertSounds.playSound('adhan');
  alertSounds.stopSound();
  await playback;
  expect(getFirstPlayer().play).not.toHaveBeenCalled();
});
