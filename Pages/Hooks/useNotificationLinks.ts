// Opens the screen that a tapped notification links to, whether the tap started the app or found it running.
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../Redux/hooks';

export function useNotificationLinks(): void {
  const { scheduler } = useServices();
  const openLink = useEffectEvent(useLinkTo());
  useEffect(() => {
    void scheduler.getLaunchLink().then((link) => {
      if (link) openLink(link);
    });
    return scheduler.subscribeToLinks((link) => openLink(link));
  }, [scheduler]);
}
