// Side effects of the alerts actions.
import type { StartListening } from '../types';

export function addAlertsListeners(_startListening: StartListening): void {}
