// Every page but the two that can open the app, each loaded when first needed.
import { createLazyPage } from './Pages/Components/createLazyPage';

export const lazyPages = {
  Adhkar: createLazyPage(async () => (await import('./Pages/AdhkarPage/AdhkarPage')).AdhkarPage),
  QuranIndex: createLazyPage(async () => (await import('./Pages/QuranIndexPage/QuranIndexPage')).QuranIndexPage),
  Prayer: createLazyPage(async () => (await import('./Pages/PrayerPage/PrayerPage')).PrayerPage),
  More: createLazyPage(async () => (await import('./Pages/MorePage/MorePage')).MorePage),
  DhikrSession: createLazyPage(
    async () => (await import('./Pages/DhikrSessionPage/DhikrSessionPage')).DhikrSessionPage,
  ),
  Reader: createLazyPage(async () => (await import('./Pages/ReaderPage/ReaderPage')).ReaderPage),
  Location: createLazyPage(async () => (await import('./Pages/LocationPage/LocationPage')).LocationPage),
  PrayerSettings: createLazyPage(
    async () => (await import('./Pages/PrayerSettingsPage/PrayerSettingsPage')).PrayerSettingsPage,
  ),
  PrayerAdjustments: createLazyPage(
    async () => (await import('./Pages/PrayerAdjustmentsPage/PrayerAdjustmentsPage')).PrayerAdjustmentsPage,
  ),
  Reminders: createLazyPage(async () => (await import('./Pages/RemindersPage/RemindersPage')).RemindersPage),
  Tasbih: createLazyPage(async () => (await import('./Pages/TasbihPage/TasbihPage')).TasbihPage),
  Names: createLazyPage(async () => (await import('./Pages/NamesPage/NamesPage')).NamesPage),
  Name: createLazyPage(async () => (await import('./Pages/NamePage/NamePage')).NamePage),
  Assistant: createLazyPage(async () => (await import('./Pages/AssistantPage/AssistantPage')).AssistantPage),
  Memorize: createLazyPage(async () => (await import('./Pages/MemorizePage/MemorizePage')).MemorizePage),
  MemorizeHistory: createLazyPage(
    async () => (await import('./Pages/MemorizeHistoryPage/MemorizeHistoryPage')).MemorizeHistoryPage,
  ),
  Settings: createLazyPage(async () => (await import('./Pages/SettingsPage/SettingsPage')).SettingsPage),
  Storage: createLazyPage(async () => (await import('./Pages/StoragePage/StoragePage')).StoragePage),
  Privacy: createLazyPage(async () => (await import('./Pages/PrivacyPage/PrivacyPage')).PrivacyPage),
  About: createLazyPage(async () => (await import('./Pages/AboutPage/AboutPage')).AboutPage),
  NotFound: createLazyPage(async () => (await import('./Pages/NotFoundPage/NotFoundPage')).NotFoundPage),
};

/** Loads the pages in daily use, one per idle period, so that opening them does not wait for their code. */
export async function preloadDailyPages(): Promise<void> {
  const { QuranIndex, Reader, Adhkar, DhikrSession, Prayer, More } = lazyPages;
  for (const page of [QuranIndex, Reader, Adhkar, DhikrSession, Prayer, More]) {
    await new Promise((resolve) => requestIdleCallback(resolve));
    // A page that fails to preload reports the failure when it is opened.
    await page.preloadPage().catch(() => {});
  }
}
