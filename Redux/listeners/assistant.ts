// Side effects of the assistant actions.
import type { StartListening } from '../types';

export function addAssistantListeners(_startListening: StartListening): void {}
