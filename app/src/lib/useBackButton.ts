import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While given an action, Android's Back does that and stays on the screen. */
export function useBackButton(action: (() => unknown) | undefined) {
  const active = useIsFocused() && action !== undefined;
  const act = useEffectEvent(() => action?.());
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      act();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
