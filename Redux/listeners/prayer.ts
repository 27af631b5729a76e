// Side effects of the prayer actions.
import type { StartListening } from '../types';

export function addPrayerListeners(_startListening: StartListening): void {}
