import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askForMusicAccess, hasMusicAccess } from '../../../services/appleMusic';
import { openSystemSettings } from '../../../utils/openSystemSettings';

/** iOS asks once. After a refusal, only Settings can change the answer. */
export function useMusicAccess() {
  const [access, setAccess] = useState<'granted' | 'unasked' | 'refused'>(hasMusicAccess() ? 'granted' : 'unasked');
  useEffect(() => {
    const watch = AppState.addEventListener('change', () => hasMusicAccess() && setAccess('granted'));
    return () => watch.remove();
  }, []);
  const ask = async () => setAccess((await askForMusicAccess()) ? 'granted' : 'refused');
  return {
    granted: access === 'granted',
    action:
      access === 'refused' ? { title: 'Open Settings', run: openSystemSettings } : { title: 'Allow access', run: ask },
  };
}
