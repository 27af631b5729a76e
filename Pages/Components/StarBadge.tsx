// A number or an icon inside an eight-pointed star.
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { getStarPoints } from './starPath';

interface Props {
  number?: number;
  icon?: IconName;
  size?: number;
  tone?: TextTone;
}

export function StarBadge({ number, icon, size = 46, tone = 'text' }: Props) {
  const colors = useColors();
  const { formatDigits, isRtl } = useLocale();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon
          points={getStarPoints(size / 2, size / 2 - 1)}
          fill="none"
          stroke={tone === 'text' ? colors.outline : colors[tone]}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
      {icon && <Icon name={icon} size={size * 0.42} tone={tone} />}
      {number !== undefined && (
        <AppText isBold align="center" tone={tone} size={size * (isRtl ? 0.33 : 0.28)} allowFontScaling={false}>
          {formatDigits(number)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
