import type { Speaker } from '../sound/player';
import { toBlob } from './blobs';

export const speaker: Speaker = async (clip, onEnd) => {
  const audio = new Audio(URL.createObjectURL(toBlob(clip)));

  function silence(): void {
    audio.onpause = null;
    audio.pause();
    URL.revokeObjectURL(audio.src);
  }

  try {
    await audio.play();
  } catch (error) {
    silence();
    throw error;
  }
  // Comes at the end of the clip, and also when a media key stops it.
  audio.onpause = () => {
    silence();
    onEnd({ ms: audio.currentTime * 1000, interrupted: !audio.ended });
  };
  return silence;
};
