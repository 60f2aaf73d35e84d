import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` in place of navigating back, unless another screen covers the component's own. */
export function useAndroidBackButton(onPress: () => void): void {
  // Undefined outside the navigator, as on the lock screen.
  const navigation = use(NavigationContext);

  const handlePress = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
