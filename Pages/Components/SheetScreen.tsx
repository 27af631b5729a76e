// A screen made of a flat header over a darker sheet with rounded top corners.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SHEET_RADIUS } from '../../Theme/metrics';
import { useTheme } from '../../Theme/ThemeProvider';
import { HeaderBar } from './HeaderBar';

interface Props {
  title?: string;
  headerEnd?: ReactNode;
  /** Shown between the title and the sheet: a subtitle, DomedTabs, or a whole custom header. */
  header?: ReactNode;
  /** Defaults to true outside the five tabs. */
  hasBackButton?: boolean;
  children?: ReactNode;
}

export function SheetScreen({ title, headerEnd, header, hasBackButton, children }: Props) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.header }]}>
      <View style={[CONTENT_COLUMN, { paddingTop: insets.top }]}>
        {title !== undefined && <HeaderBar title={title} hasBackButton={hasBackButton ?? !isTab} end={headerEnd} />}
        {header}
      </View>
      <View style={[styles.sheet, { backgroundColor: palette.sheet, paddingBottom: isTab ? 0 : insets.bottom }]}>
        <View style={[styles.fill, CONTENT_COLUMN]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, overflow: 'hidden', borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
});
