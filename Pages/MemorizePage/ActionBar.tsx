// The row of buttons at the foot of each memorization step.
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Components/Button';

interface Props {
  secondary?: ComponentProps<typeof Button>;
  primary?: ComponentProps<typeof Button>;
}

export function ActionBar({ secondary, primary }: Props) {
  return (
    <View style={styles.row}>
      {secondary && <Button kind="secondary" style={styles.button} {...secondary} />}
      {primary && <Button style={styles.button} {...primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  button: { flexGrow: 1, minWidth: '36%' },
});
