import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isTaken`, Android's Back does this in place of leaving the screen. */
export function useBackButton(isTaken: boolean, onBack?: () => void) {
  const back = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isTaken || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [isTaken]);
}
