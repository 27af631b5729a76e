// Two faint stars in the top corner of Home.
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../../Theme/ThemeProvider';
import { getStarPoints } from '../Components/starPath';

const SIZE = 300;
const STAR_RADII = [148, 112];

export function HeaderOrnament() {
  const { palette } = useTheme();
  return (
    <View aria-hidden style={styles.ornament}>
      <Svg width={SIZE} height={SIZE}>
        {STAR_RADII.map((radius) => (
          <Polygon
            key={radius}
            points={getStarPoints(SIZE / 2, radius)}
            fill="none"
            stroke={palette.onColor}
            strokeOpacity={0.12}
            strokeWidth={1.2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: { position: 'absolute', top: -80, end: -90, pointerEvents: 'none' },
});
