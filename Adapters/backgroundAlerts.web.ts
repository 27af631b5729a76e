// A browser has neither background tasks nor scheduled alerts.
export function registerBackgroundAlerts(): void {}
