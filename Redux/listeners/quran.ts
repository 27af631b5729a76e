// Side effects of the quran actions.
import type { StartListening } from '../types';

export function addQuranListeners(_startListening: StartListening): void {}
