import { BackHandler } from 'react-native';

export const backButton = {
  /** While subscribed, Android's back button calls the newest `listener` instead of navigating. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
