import { BackHandler, Platform } from 'react-native';

/**
 * Gives Android's back button to `onPress` until the returned function is called. The newest
 * subscriber receives the press, and the navigator does not.
 */
export function interceptBackButton(onPress: () => void): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
