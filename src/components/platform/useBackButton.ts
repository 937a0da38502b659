import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Answers Android's back button on a screen outside the navigators, where it would close the app. */
export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
