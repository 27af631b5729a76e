// Home's shortcuts to the screens that have no tab of their own.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { RoundAction } from '../Components/RoundAction';

export function ShortcutRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <RoundAction
        icon="compass-outline"
        label={t('common.shortcuts.qibla')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Prayer', params: { tab: 'qibla' } })}
        style={styles.shortcut}
      />
      <RoundAction
        icon="dots-circle"
        label={t('common.shortcuts.tasbih')}
        onPress={() => navigation.navigate('Tasbih')}
        style={styles.shortcut}
      />
      <RoundAction
        icon="microphone-outline"
        label={t('common.shortcuts.memorize')}
        onPress={() => navigation.navigate('Memorize')}
        style={styles.shortcut}
      />
      <RoundAction
        icon="star-four-points-outline"
        label={t('common.shortcuts.names')}
        onPress={() => navigation.navigate('Names')}
        style={styles.shortcut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcut: { flex: 1 },
});
