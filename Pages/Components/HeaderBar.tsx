// The title row of a screen, with a back button and an optional control at its end.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { containsArabic } from '../../Rules/arabic';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  hasBackButton: boolean;
  end?: ReactNode;
}

function BackButton() {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <IconButton
      testID="back"
      icon="arrow-left"
      isDirectional
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function HeaderBar({ title, hasBackButton, end }: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{hasBackButton && <BackButton />}</View>
      <AppText
        role="heading"
        variant="title"
        script={containsArabic(title) ? 'ar' : 'en'}
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row' },
  title: { flex: 1 },
});
