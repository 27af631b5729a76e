// The five bottom tabs, with the mini player above them.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { TabParams } from '../../routes';
import { CONTENT_COLUMN } from '../../Theme/metrics';
import { useTheme } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MiniPlayer } from './MiniPlayer';
import { Touchable } from './Touchable';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'home-variant',
  Adhkar: 'weather-sunset',
  Quran: 'book-open-page-variant',
  Prayer: 'mosque',
  More: 'dots-horizontal',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { palette } = useTheme();
  const { t } = useLocale();
  return (
    <View style={{ backgroundColor: palette.header, paddingBottom: insets.bottom }}>
      <View style={CONTENT_COLUMN}>
        <MiniPlayer />
        <View role="tablist" style={styles.row}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParams;
            const isSelected = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                testID={`nav-${name.toLowerCase()}`}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View style={[styles.pill, { backgroundColor: isSelected ? palette.card : palette.header }]}>
                  <Icon name={TAB_ICONS[name]} tone={isSelected ? 'text' : 'mutedText'} />
                </View>
                <AppText
                  variant="label"
                  size={15}
                  align="center"
                  isBold={isSelected}
                  tone={isSelected ? 'text' : 'mutedText'}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`common.tabs.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 68, alignItems: 'center', paddingTop: 7 },
  pill: { width: 58, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
});
