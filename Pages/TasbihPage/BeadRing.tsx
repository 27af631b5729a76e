// A ring of beads that fill clockwise as a count approaches its goal.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getBeadFills } from '../../Rules/tasbih/beads';
import { useColors } from '../../Theme/ThemeProvider';

// In the units of a view box that spans -100 to 100.
const RING_RADIUS = 93;
const DISC_RADIUS = 78;
const BEAD_RADIUS = 5.4;

interface BeadProps {
  /** In radians, clockwise from the top. */
  angle: number;
  /** From 0 to 1. */
  fill: number;
}

const Bead = memo(function Bead({ angle, fill }: BeadProps) {
  const colors = useColors();
  const center = { cx: RING_RADIUS * Math.sin(angle), cy: -RING_RADIUS * Math.cos(angle) };
  return (
    <>
      <Circle {...center} r={BEAD_RADIUS} fill={colors.divider} />
      {fill > 0 && <Circle {...center} r={BEAD_RADIUS * Math.sqrt(fill)} fill={colors.accent} />}
    </>
  );
});

interface Props {
  count: number;
  goal: number;
  size: number;
  isPressed: boolean;
  children: ReactNode;
}

export function BeadRing({ count, goal, size, isPressed, children }: Props) {
  const colors = useColors();
  const fills = getBeadFills(count, goal);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={isPressed ? DISC_RADIUS - 3 : DISC_RADIUS} fill={colors.card} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={count === goal ? colors.accent : colors.divider}
          strokeWidth={0.6}
        />
        {fills.map((fill, index) => (
          <Bead key={index} angle={(2 * Math.PI * index) / fills.length} fill={fill} />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
