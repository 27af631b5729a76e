// The layout of a permission step: the app's name, the reason for asking, and the step's buttons.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import type { IconName } from '../Components/Icon';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { StarBadge } from '../Components/StarBadge';

const STEP_COUNT = 2;
const COMPACT_WINDOW_HEIGHT = 740;

interface Props {
  stepNumber: number;
  icon: IconName;
  title: string;
  message: string;
  /** Shown at the top of the sheet. */
  topControl: ReactNode;
  /** The step's buttons. */
  children: ReactNode;
}

export function StepScreen({ stepNumber, icon, title, message, topControl, children }: Props) {
  const { t } = useLocale();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const header = (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <AppText variant="display" align="center" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
      <AppText align="center">{t('onboarding.tagline')}</AppText>
    </View>
  );
  return (
    <SheetScreen header={header}>
      <ScrollContent contentContainerStyle={styles.content}>
        {topControl}
        <View style={styles.explanation}>
          <StarBadge icon={icon} size={isCompact ? 68 : 128} tone="accent" />
          <AppText variant="caption" tone="mutedText" align="center">
            {t('onboarding.step', { number: stepNumber, total: STEP_COUNT })}
          </AppText>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText align="center">{message}</AppText>
        </View>
      </ScrollContent>
      <View style={styles.buttons}>{children}</View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 28 },
  compactHeader: { paddingTop: 20, paddingBottom: 10 },
  content: { paddingBottom: 8 },
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingHorizontal: 8 },
  buttons: { gap: 4, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
