// Side effects of the memorization actions.
import type { StartListening } from '../types';

export function addMemorizationListeners(_startListening: StartListening): void {}
