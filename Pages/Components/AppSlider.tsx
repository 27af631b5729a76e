// The platform's slider in the surface's colours, running from the start side.
import Slider, { type SliderProps } from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';

interface Props extends Pick<
  SliderProps,
  'step' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete' | 'style' | 'testID'
> {
  label: string;
  /** The current value in words, for screen readers. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
}

export function AppSlider({ label, valueText, style, ...sliderProps }: Props) {
  const colors = useColors();
  const { isRtl } = useLocale();
  return (
    <View style={style}>
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
        aria-valuenow={sliderProps.value}
        aria-valuemin={sliderProps.minimumValue}
        aria-valuemax={sliderProps.maximumValue}
        // The browser version lays out right-to-left by itself, but reads the pointer from the left unless inverted.
        inverted={isRtl && Platform.OS === 'web'}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
