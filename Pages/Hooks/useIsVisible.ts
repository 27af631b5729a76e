// Whether the user can see the calling screen: it is focused and the app is in the foreground.
import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../Redux/hooks';

export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.device.isForeground);
  return isFocused && isForeground;
}
