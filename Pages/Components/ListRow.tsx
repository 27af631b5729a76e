// A row with a title and subtitle between optional start and end parts: ruled in a list, or a card of its own.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, type TextTone } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'testID' | 'style' | 'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  start?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  end?: ReactNode;
  shape?: 'ruled' | 'card';
  tone?: TextTone;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  start,
  end,
  shape = 'ruled',
  tone,
  onPress,
  style,
  ...viewProps
}: ListRowProps) {
  const colors = useColors();
  const shapeStyle =
    shape === 'card'
      ? [styles.card, { backgroundColor: colors.card }]
      : [styles.ruled, { borderColor: colors.divider }];
  const rowStyle = [styles.row, shapeStyle, style];
  const content = (
    <>
      {start}
      <View style={styles.texts}>
        <AppText variant={shape === 'card' ? 'body' : 'heading'} tone={tone}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone={tone ?? 'mutedText'}>
            {subtitle}
          </AppText>
        )}
      </View>
      {end ?? (onPress && <Icon name="chevron-right" isDirectional />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  ruled: { minHeight: 70, borderBottomWidth: 1 },
  card: { minHeight: 52, paddingHorizontal: 16, borderRadius: CARD_RADIUS },
  texts: { flex: 1 },
});
