// The drawing of the compass with north at the top: ticks, a star, and the arrow and Kaaba at the Qibla's bearing.
import Svg, { Circle, G, Line, Polygon, Rect } from 'react-native-svg';
import { useColors } from '../../../Theme/ThemeProvider';
import { getStarPoints } from '../../Components/starPath';

const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);
const STAR_POINTS = getStarPoints(0, 54);
const KAABA_COLOR = '#111111';

interface Props {
  size: number;
  /** Null hides the arrow and the Kaaba. */
  qiblaBearing: number | null;
  isFacing: boolean;
}

export function DialFace({ size, qiblaBearing, isFacing }: Props) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={99} fill={colors.card} stroke={isFacing ? colors.accent : colors.card} strokeWidth={2} />
      {TICK_ANGLES.map((angle) => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={-96}
            y2={isMajor ? -88 : -92}
            stroke={isMajor ? colors.mutedText : colors.outline}
            strokeWidth={0.8}
            transform={`rotate(${angle})`}
          />
        );
      })}
      <Polygon points={STAR_POINTS} fill="none" stroke={isFacing ? colors.accent : colors.divider} />
      {qiblaBearing !== null && (
        <G transform={`rotate(${qiblaBearing})`}>
          <Polygon points="0,-62 14,24 0,14 -14,24" fill={colors.accent} />
          <Rect
            x={-8}
            y={-95}
            width={16}
            height={16}
            rx={2}
            fill={KAABA_COLOR}
            stroke={colors.accent}
            strokeWidth={0.6}
          />
          <Rect x={-8} y={-91} width={16} height={2.4} fill={colors.accent} />
        </G>
      )}
    </Svg>
  );
}
