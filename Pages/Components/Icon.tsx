// A decorative icon from the app's one icon font.
import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet } from 'react-native';
import glyphMap from '../../Content/Icons/generated/glyphMap.json';
import type { IconName } from '../../Content/Icons/iconNames';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import type { TextTone } from './AppText';

export type { IconName };

const Glyph = createIconSet(glyphMap, 'icons', require('../../Content/Icons/generated/icons.ttf'));

export const ICON_FONT_SOURCES = Glyph.font;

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
    <Glyph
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
