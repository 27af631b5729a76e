// Side effects of the tasbih actions.
import type { StartListening } from '../types';

export function addTasbihListeners(_startListening: StartListening): void {}
