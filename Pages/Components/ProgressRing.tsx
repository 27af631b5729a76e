// A ring that fills clockwise around a softly shaded centre.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../Theme/ThemeProvider';

interface Props {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({ progress, size, strokeWidth = 8, children }: Props) {
  const colors = useColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <LinearGradient
        colors={[`${colors.card}00`, `${colors.card}99`]}
        style={[StyleSheet.absoluteFill, { borderRadius: center }]}
      />
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.divider} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
