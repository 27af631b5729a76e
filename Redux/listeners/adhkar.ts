// Side effects of the adhkar actions.
import type { StartListening } from '../types';

export function addAdhkarListeners(_startListening: StartListening): void {}
