import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AlarmAudio } from '../alarm-audio';

export function createNativeAlarmAudio(): AlarmAudio {
  let currentPlayer: AudioPlayer | null = null;

  return {
    async start() {
      const player =
        currentPlayer ?? createAudioPlayer(require('../../../assets/sounds/alarm.wav'));
      currentPlayer = player;
      player.loop = true;
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      // `stop` may have released the player during the await.
      if (currentPlayer === player) {
        player.play();
      }
    },

    stop() {
      currentPlayer?.pause();
      // On return to the foreground expo-audio resumes each player that it still knows.
      currentPlayer?.remove();
      currentPlayer?.release();
      currentPlayer = null;
    },
  };
}
