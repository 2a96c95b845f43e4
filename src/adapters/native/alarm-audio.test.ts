import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeAlarmAudio } from './alarm-audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

function getPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

it('plays the sound in a loop', async () => {
  await createNativeAlarmAudio().start();

  const [player] = getPlayers();
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

it('plays while the phone is muted', async () => {
  await createNativeAlarmAudio().start();

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

it('uses one player for overlapping alarms', async () => {
  const audio = createNativeAlarmAudio();

  await Promise.all([audio.start(), audio.start()]);

  expect(getPlayers()).toHaveLength(1);
});

it('pauses and releases the player on stop', async () => {
  const audio = createNativeAlarmAudio();
  await audio.start();

  audio.stop();

  const [player] = getPlayers();
  expect(player.pause).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

it('stays silent if stopped while starting', async () => {
  const audio = createNativeAlarmAudio();

  const startResult = audio.start();
  audio.stop();
  await startResult;

  expect(getPlayers()[0].play).not.toHaveBeenCalled();
});

it('plays again after a stop', async () => {
  const audio = createNativeAlarmAudio();
  await audio.start();
  audio.stop();

  await audio.start();

  expect(getPlayers()[1].play).toHaveBeenCalled();
});
