// Side effects of the recitation actions.
import type { StartListening } from '../types';

export function addRecitationListeners(_startListening: StartListening): void {}
