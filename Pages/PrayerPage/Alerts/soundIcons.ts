// The icon of each alert sound.
import type { AlertSound } from '../../../Rules/alerts/scheduledAlert';
import type { IconName } from '../../Components/Icon';

export const SOUND_ICONS: Record<AlertSound, IconName> = {
  adhan: 'volume-high',
  tone: 'bell-outline',
  silent: 'volume-off',
};
