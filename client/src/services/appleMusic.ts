import type { MusicPlayer } from '@gcv/engine';
import { musicKit } from '../../modules/apple-music';
import { AppleMusicPlayer } from './appleMusicPlayer';

/** Only an iPhone has it. */
export const appleMusic: MusicPlayer | undefined = musicKit ? new AppleMusicPlayer(musicKit) : undefined;

export const hasMusicAccess = (): boolean => musicKit?.isAuthorized() ?? false;

/** Call it from a tap. False if the rider refuses, now or earlier. */
export const askForMusicAccess = async (): Promise<boolean> => (await musicKit?.authorize()) ?? false;
