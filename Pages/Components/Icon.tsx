// A decorative icon from the app's one icon font.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import type { TextTone } from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_SOURCES = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  /** Points the other way in a right-to-left layout. For back, forward and undo arrows. */
  isDirectional?: boolean;
}

export function Icon({ name, size = 24, tone = 'text', color, isDirectional }: Props) {
  const colors = useColors();
  const { isRtl } = useLocale();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isDirectional && isRtl && styles.reversed}
    />
  );
}

const styles = StyleSheet.create({
  reversed: { transform: [{ scaleX: -1 }] },
});
