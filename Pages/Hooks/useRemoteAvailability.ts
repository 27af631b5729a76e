// Whether a server feature can be used now. The health check is sent only online and after consent.
import { useCallback } from 'react';
import { useAppSelector, useServices } from '../../Redux/hooks';
import type { RemoteFeature } from '../../Services/RemoteAI';
import { useAsync } from './useAsync';

export type UnavailableReason = 'offline' | 'noServer' | 'unreachable' | 'refused';

interface RemoteAvailability {
  /** Null if the feature is available, or not yet known to be unavailable. */
  unavailableReason: UnavailableReason | null;
  hasConsent: boolean;
  recheckAvailability: () => void;
}

export function useRemoteAvailability(feature: RemoteFeature): RemoteAvailability {
  const { remoteAI } = useServices();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const hasConsent = useAppSelector((state) => state.preferences.hasRemoteConsent);

  const findUnavailableReason = useCallback(async (): Promise<UnavailableReason | null> => {
    if (!isOnline) return 'offline';
    if (!remoteAI.hasServer()) return 'noServer';
    if (!hasConsent) return null;
    const health = await remoteAI.checkHealth(feature);
    if (health.ok) return null;
    return health.failure === 'refused' ? 'refused' : 'unreachable';
  }, [feature, hasConsent, isOnline, remoteAI]);

  const { data, reload } = useAsync(findUnavailableReason);
  return { unavailableReason: data ?? null, hasConsent, recheckAvailability: reload };
}
