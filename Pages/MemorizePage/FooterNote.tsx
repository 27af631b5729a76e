// A hint below the verses in the framed page.
import { StyleSheet } from 'react-native';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';

interface Props {
  message: string;
}

export function FooterNote({ message }: Props) {
  return (
    <Card style={styles.note}>
      <AppText variant="caption">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: 18, marginTop: 10, marginBottom: 6 },
});
