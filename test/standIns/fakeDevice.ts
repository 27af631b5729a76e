// An English, 12-hour device that records what is asked of it.
export function createFakeDevice() {
  const device = {
    settingsOpenCount: 0,
    wakeLockCount: 0,
    clipboardText: '',
    getLanguage: () => 'en' as const,
    uses24HourClock: () => false,
    createUuid: () => crypto.randomUUID(),
    openSettings() {
      device.settingsOpenCount += 1;
    },
    keepScreenAwake() {
      device.wakeLockCount += 1;
      return () => {
        device.wakeLockCount -= 1;
      };
    },
    async copyText(text: string) {
      device.clipboardText = text;
    },
  };
  return device;
}
