// Keeps the screen on while the calling screen is visible.
import { useEffect } from 'react';
import { useServices } from '../../Redux/hooks';
import { useIsVisible } from './useIsVisible';

export function useKeepAwake(): void {
  const { device } = useServices();
  const isVisible = useIsVisible();
  useEffect(() => (isVisible ? device.keepScreenAwake() : undefined), [device, isVisible]);
}
