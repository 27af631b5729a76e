// A dialog whose title capsule overlaps its top edge.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../Language/LocaleProvider';
import { FRAME_RADIUS, SCREEN_PADDING } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { ScrollContent } from './ScrollContent';
import { ModalToastHost } from './Toast';

interface Props {
  title: string;
  onClose: () => void;
  /** The label of the button that calls `onClose`. Defaults to "Cancel" beside an action, else "Close". */
  closeLabel?: string;
  action?: { label: string; onPress: () => void; isDestructive?: boolean; isDisabled?: boolean };
  /** Set if the content is a list that scrolls by itself. It then gets the full height. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** Shown while mounted. A dialog with an `action` ignores taps outside it, so typed text is not lost by accident. */
export function CapsuleModal({ title, onClose, closeLabel, action, hasOwnScroll, children }: Props) {
  const { palette } = useTheme();
  const { t, isRtl } = useLocale();
  const insets = useSafeAreaInsets();
  const nativeDirection = Platform.OS !== 'web' && ({ direction: isRtl ? 'rtl' : 'ltr' } as const);
  const margins = { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SurfaceContext value="sheet">
        <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, nativeDirection]}>
          {!action && <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />}
          <View style={[styles.dialog, margins, hasOwnScroll && styles.fill]}>
            <View style={[styles.capsule, { backgroundColor: palette.header }]}>
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
            </View>
            <View style={[styles.panel, hasOwnScroll && styles.fill, { backgroundColor: palette.sheet }]}>
              {hasOwnScroll ? (
                <View style={styles.listContent}>{children}</View>
              ) : (
                <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
              )}
              <View style={styles.buttons}>
                <Button
                  testID="modal-close"
                  kind={action ? 'plain' : 'secondary'}
                  label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
                  onPress={onClose}
                  style={styles.button}
                />
                {action && (
                  <Button
                    testID="modal-action"
                    kind={action.isDestructive ? 'danger' : 'primary'}
                    label={action.label}
                    disabled={action.isDisabled}
                    onPress={action.onPress}
                    style={styles.button}
                  />
                )}
              </View>
            </View>
          </View>
          <ModalToastHost />
        </KeyboardAvoidingView>
      </SurfaceContext>
    </Modal>
  );
}

const CAPSULE_OVERLAP = 22;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: '#000000A0',
  },
  dialog: { width: '100%', maxWidth: 460, flexShrink: 1 },
  capsule: {
    zIndex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '88%',
    minHeight: 2 * CAPSULE_OVERLAP,
    marginBottom: -CAPSULE_OVERLAP,
    paddingHorizontal: 26,
    paddingVertical: 4,
    borderRadius: CAPSULE_OVERLAP,
  },
  panel: { flexShrink: 1, paddingTop: CAPSULE_OVERLAP, borderRadius: FRAME_RADIUS },
  content: { paddingBottom: 8 },
  listContent: { flex: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 12, gap: 8 },
  buttons: { flexDirection: 'row', gap: 10, padding: SCREEN_PADDING, paddingTop: 12 },
  button: { flexGrow: 1, flexShrink: 1 },
});
