// Tops up the scheduled alerts from a background task.
import type { Services } from '../Services/Services';

export function registerBackgroundAlerts(_services: Services): void {}
