// Has a screen reader speak a control's label each time it changes.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Returns the props to spread on the control. iOS has no live regions, so there the label is announced directly. */
export function useLiveRegion(label: string | undefined) {
  const previousLabel = useRef(label);
  useEffect(() => {
    const hasChanged = label !== previousLabel.current;
    if (Platform.OS === 'ios' && label && hasChanged) AccessibilityInfo.announceForAccessibility(label);
    previousLabel.current = label;
  }, [label]);
  return { 'aria-label': label, 'aria-live': 'polite' } as const;
}
