// Every route, its parameters and its link. Parameters come from links too, so each page validates its own.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { parseInteger } from './Rules/digits';

export type TabParams = {
  Today: undefined;
  Adhkar: undefined;
  Quran: undefined;
  Prayer: { tab?: string; adhan?: string } | undefined;
  More: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DhikrSession: { collection: string };
  Reader: { surah: number; verse?: number };
  Location: undefined;
  PrayerSettings: undefined;
  PrayerAdjustments: undefined;
  Reminders: undefined;
  Tasbih: undefined;
  Names: undefined;
  Name: { number: number };
  Assistant: undefined;
  Memorize: { surah?: number; from?: number; to?: number } | undefined;
  MemorizeHistory: undefined;
  Settings: undefined;
  Storage: undefined;
  Privacy: undefined;
  About: undefined;
  NotFound: undefined;
};

export type StackPageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabPageProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackPageProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParams {}
  }
}

export const LINK_PREFIX = 'zulfa://';

function parseNumberParameter(text: string): number {
  return parseInteger(text) ?? NaN;
}

export const LINK_CONFIG: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Onboarding: 'welcome',
    Tabs: { screens: { Today: '', Adhkar: 'adhkar', Quran: 'quran', Prayer: 'prayer/:tab?', More: 'more' } },
    DhikrSession: 'adhkar/:collection',
    Reader: { path: 'quran/:surah', parse: { surah: parseNumberParameter, verse: parseNumberParameter } },
    Location: 'location',
    PrayerSettings: 'settings/prayer',
    PrayerAdjustments: 'settings/prayer/adjustments',
    Reminders: 'reminders',
    Tasbih: 'tasbih',
    Names: 'names',
    Name: { path: 'names/:number', parse: { number: parseNumberParameter } },
    Assistant: 'assistant',
    Memorize: {
      path: 'memorize',
      parse: { surah: parseNumberParameter, from: parseNumberParameter, to: parseNumberParameter },
    },
    MemorizeHistory: 'memorize/history',
    Settings: 'settings',
    Storage: 'storage',
    Privacy: 'privacy',
    About: 'about',
    NotFound: '*',
  },
};
