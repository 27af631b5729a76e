// The rotating compass dial under a fixed marker for the phone's top edge.
import { memo } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../../Language/LocaleProvider';
import { SCREEN_PADDING } from '../../../Theme/metrics';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { DialFace } from './DialFace';

const MAX_DIAL_SIZE = 420;
/** Leaves room for the figures and the hint without scrolling on most phones. */
const DIAL_TO_WINDOW_HEIGHT_RATIO = 0.37;
const LABEL_OFFSET_TO_SIZE_RATIO = 0.345;
/** Unit vectors in screen coordinates, with north at the top. */
const CARDINAL_POINTS = [
  { name: 'north', x: 0, y: -1 },
  { name: 'east', x: 1, y: 0 },
  { name: 'south', x: 0, y: 1 },
  { name: 'west', x: -1, y: 0 },
] as const;

interface Props {
  animatedHeading: Animated.Value;
  /** Null hides the arrow and the Kaaba. */
  qiblaBearing: number | null;
  isFacing: boolean;
}

export const CompassDial = memo(function CompassDial({ animatedHeading, qiblaBearing, isFacing }: Props) {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SCREEN_PADDING, height * DIAL_TO_WINDOW_HEIGHT_RATIO, MAX_DIAL_SIZE);
  const labelOffset = size * LABEL_OFFSET_TO_SIZE_RATIO;
  const dialRotation = animatedHeading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] });
  const labelRotation = animatedHeading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });

  return (
    <View accessible role="img" aria-label={t('qibla.dialLabel')} style={styles.container}>
      <Icon name="triangle-down" size={16} tone={isFacing ? 'accent' : 'text'} />
      <Animated.View testID="qibla-dial" style={{ transform: [{ rotate: dialRotation }] }}>
        <DialFace size={size} qiblaBearing={qiblaBearing} isFacing={isFacing} />
        {CARDINAL_POINTS.map(({ name, x, y }) => (
          // Transforms are not mirrored in a right-to-left layout, so east stays clockwise from north.
          <Animated.View
            key={name}
            style={[
              styles.label,
              {
                transform: [
                  { translateX: x * labelOffset },
                  { translateY: y * labelOffset },
                  { rotate: labelRotation },
                ],
              },
            ]}
          >
            <AppText align="center" size={16} isBold={name === 'north'} allowFontScaling={false}>
              {t(`qibla.cardinalPoints.${name}`)}
            </AppText>
          </Animated.View>
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The corners of the rotated square would otherwise extend the scrollable area.
  container: { alignItems: 'center', gap: 4, overflow: 'hidden' },
  label: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
