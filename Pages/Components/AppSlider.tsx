// The platform's slider in the surface's colours, running from the start side.
import Slider, { type SliderProps } from '@react-native-community/slider';
import { I18nManager, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';

interface Props extends Pick<SliderProps, 'onSlidingStart' | 'onSlidingComplete' | 'style' | 'testID'> {
  label: string;
  /** The current value in words, for screen readers. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange: (value: number) => void;
}

function shouldInvertTrack(isRtl: boolean): boolean {
  // UISlider follows the system language's direction, not the `direction` style.
  if (Platform.OS === 'ios') return isRtl !== I18nManager.isRTL;
  // The browser version lays out right-to-left by itself, but reads the pointer from the left unless inverted.
  return isRtl && Platform.OS === 'web';
}

/** On iOS the library's container view hides the UISlider from VoiceOver, so the wrapper is the adjustable element. */
function getVoiceOverProps({
  label,
  valueText,
  value,
  minimumValue,
  maximumValue,
  step,
  onValueChange,
}: Props): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const nextValue = actionName === 'increment' ? value + step : value - step;
      onValueChange(Math.min(maximumValue, Math.max(minimumValue, nextValue)));
    },
  };
}

export function AppSlider(props: Props) {
  const { label, valueText, style, ...sliderProps } = props;
  const colors = useColors();
  const { isRtl } = useLocale();
  return (
    <View style={style} {...(Platform.OS === 'ios' && getVoiceOverProps(props))}>
      <Slider
        // The native slider ignores aria-* props.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuetext={valueText}
        aria-valuenow={sliderProps.value}
        aria-valuemin={sliderProps.minimumValue}
        aria-valuemax={sliderProps.maximumValue}
        inverted={shouldInvertTrack(isRtl)}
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
