// Foreground state from React Native's AppState.
import { AppState } from 'react-native';
import type { Lifecycle } from '../Services/Lifecycle';

export function createAppLifecycle(): Lifecycle {
  return {
    watchForeground(listener) {
      // iOS reports "inactive" under a permission dialog, while the app is still visible.
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
      return () => subscription.remove();
    },
  };
}
