// Brief messages above the tab bar, each with an optional action such as undo.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { CARD_RADIUS } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

let visibleToast: ToastShowParams | null = null;

export function showToast(message: string, action?: ButtonAction): void {
  const toast: ToastShowParams = {
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 4000,
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
    },
  };
  visibleToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ text1, props: { action }, isVisible, hide }: ToastConfigParams<{ action?: ButtonAction }>) {
  const { palette } = useTheme();
  if (!isVisible) return null;

  function handleAction() {
    hide();
    action?.onPress();
  }

  return (
    <SurfaceContext value="page">
      <View
        testID="toast"
        role="alert"
        style={[styles.toast, { backgroundColor: palette.page, borderColor: palette.accent }]}
      >
        <AppText variant="caption" style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Touchable onPress={handleAction} style={styles.action}>
            <AppText isBold tone="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </SurfaceContext>
  );
}

const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="message" position="bottom" bottomOffset={insets.bottom + 84} />;
}

function restoreVisibleToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

/**
 * A modal covers the root host, so it mounts its own: the library shows a toast in the host that mounted last.
 * When the modal closes, its toast moves to the host beneath it.
 */
export function ModalToastHost() {
  useEffect(() => restoreVisibleToast, []);
  return <ToastHost />;
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 460,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    boxShadow: '0 4px 16px #00000040',
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center' },
});
