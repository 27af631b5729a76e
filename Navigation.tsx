// The five tabs inside a native stack, and the links that open them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useLocale } from './Language/LocaleProvider';
import { lazyPages, preloadDailyPages } from './lazyPages';
import { ScreenErrorBoundary } from './Pages/Components/ScreenErrorBoundary';
import { TabBar } from './Pages/Components/TabBar';
import { useNotificationLinks } from './Pages/Hooks/useNotificationLinks';
import { OnboardingPage } from './Pages/OnboardingPage/OnboardingPage';
import { TodayPage } from './Pages/TodayPage/TodayPage';
import { useAppSelector } from './Redux/hooks';
import { LINK_CONFIG, LINK_PREFIX, type StackParams, type TabParams } from './routes';
import { useTheme } from './Theme/ThemeProvider';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const LINKING: LinkingOptions<StackParams> = { prefixes: [LINK_PREFIX], config: LINK_CONFIG };
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function Tabs() {
  useNotificationLinks();
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayPage} />
      <Tab.Screen name="Adhkar" component={lazyPages.Adhkar} />
      <Tab.Screen name="Quran" component={lazyPages.QuranIndex} />
      <Tab.Screen name="Prayer" component={lazyPages.Prayer} />
      <Tab.Screen name="More" component={lazyPages.More} />
    </Tab.Navigator>
  );
}

interface Props {
  onReady: () => void;
}

export function Navigation({ onReady }: Props) {
  const isOnboarded = useAppSelector((state) => state.preferences.isOnboarded);
  const { t, isRtl } = useLocale();
  const { palette } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.header } }),
    [palette],
  );

  function handleReady() {
    onReady();
    void preloadDailyPages();
  }

  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="DhikrSession" component={lazyPages.DhikrSession} />
            <Stack.Screen name="Reader" component={lazyPages.Reader} />
            <Stack.Screen name="Location" component={lazyPages.Location} />
            <Stack.Screen name="PrayerSettings" component={lazyPages.PrayerSettings} />
            <Stack.Screen name="PrayerAdjustments" component={lazyPages.PrayerAdjustments} />
            <Stack.Screen name="Reminders" component={lazyPages.Reminders} />
            <Stack.Screen name="Tasbih" component={lazyPages.Tasbih} />
            <Stack.Screen name="Names" component={lazyPages.Names} />
            <Stack.Screen name="Name" component={lazyPages.Name} />
            <Stack.Screen name="Assistant" component={lazyPages.Assistant} />
            <Stack.Screen name="Memorize" component={lazyPages.Memorize} />
            <Stack.Screen name="MemorizeHistory" component={lazyPages.MemorizeHistory} />
            <Stack.Screen name="Settings" component={lazyPages.Settings} />
            <Stack.Screen name="Storage" component={lazyPages.Storage} />
            <Stack.Screen name="Privacy" component={lazyPages.Privacy} />
            <Stack.Screen name="About" component={lazyPages.About} />
            <Stack.Screen name="NotFound" component={lazyPages.NotFound} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
