// The icon of each adhkar collection.
import type { Collection } from '../../Rules/adhkar/collections';
import type { IconName } from './Icon';

export const COLLECTION_ICONS: Record<Collection, IconName> = {
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
  sleep: 'weather-night',
};
