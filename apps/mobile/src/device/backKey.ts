import { BackHandler } from 'react-native';

/** Takes Android's back button, or a browser's Escape, from every earlier taker until released. */
export function takeBackKey(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
