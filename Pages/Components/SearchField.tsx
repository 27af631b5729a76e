// A capsule search box with a clear button.
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: Props) {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View style={[styles.capsule, { backgroundColor: colors.card }, style]}>
      <Icon name="magnify" size={22} />
      <AppTextInput
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          iconSize={20}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingStart: 14, paddingEnd: 4, borderRadius: 24 },
  input: { flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
