// All text: picks the font, size, colour, direction and alignment for a variant and a script.
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { Language } from '../../Rules/preferences';
import { useColors, useTheme } from '../../Theme/ThemeProvider';
import { getTypeStyle, type TextVariant } from '../../Theme/typography';

export type TextTone = 'text' | 'mutedText' | 'accent' | 'onAccent' | 'danger';

/** `start` and `end` follow the interface's direction; `script` is the side on which the text's own script begins. */
type TextAlignment = 'start' | 'end' | 'center' | 'script';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: TextAlignment;
  /** The language of the text, if it can differ from the interface's. */
  script?: Language;
  isBold?: boolean;
  /** Applies the user's font scale. For Arabic content and its translation. */
  isScaled?: boolean;
  /** Overrides the variant's font size. */
  size?: number;
}

function getTextAlign(align: TextAlignment, script: Language, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  const isOnRight = { start: isRtl, end: !isRtl, script: script === 'ar' }[align];
  // iOS and Android swap left and right in a right-to-left layout; browsers do not.
  const isSwapped = isRtl && Platform.OS !== 'web';
  return isOnRight === isSwapped ? 'left' : 'right';
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align = 'start',
  script,
  isBold,
  isScaled,
  size,
  style,
  ...textProps
}: AppTextProps) {
  const { language, isRtl } = useLocale();
  const { fontScale } = useTheme();
  const colors = useColors();
  const textScript = script ?? language;
  const textStyle: TextStyle = {
    ...getTypeStyle(variant, textScript, { isBold, size, scale: isScaled ? fontScale : 1 }),
    color: colors[tone],
    textAlign: getTextAlign(align, textScript, isRtl),
    writingDirection: textScript === 'ar' ? 'rtl' : 'ltr',
  };
  return (
    <Text
      maxFontSizeMultiplier={1.5}
      accessibilityLanguage={textScript}
      // The native Text ignores aria-live.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}

/** Vowelled Arabic that is not Quran: adhkar, tasbih phrases and Names. */
export function ArabicText(props: AppTextProps) {
  return <AppText variant="dhikr" script="ar" align="script" isScaled {...props} />;
}

/** Quran text, in the only font that draws its marks correctly. */
export function VerseText(props: AppTextProps) {
  return <AppText variant="verse" script="ar" align="script" isScaled {...props} />;
}
