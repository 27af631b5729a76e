// A screen for reading: a flat header over a pale page.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { HeaderBar } from './HeaderBar';

interface Props {
  title: string;
  headerEnd?: ReactNode;
  children?: ReactNode;
}

export function PageScreen({ title, headerEnd, children }: Props) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.page }]}>
      <View style={{ backgroundColor: palette.header, paddingTop: insets.top }}>
        <View style={CONTENT_COLUMN}>
          <HeaderBar title={title} hasBackButton end={headerEnd} />
        </View>
      </View>
      <SurfaceContext value="page">
        <View style={[styles.fill, CONTENT_COLUMN, { paddingBottom: insets.bottom }]}>{children}</View>
      </SurfaceContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
