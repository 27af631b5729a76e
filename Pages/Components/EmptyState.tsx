// Fills an area that has nothing to show with the reason and the next step.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { StarBadge } from './StarBadge';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  action?: ButtonAction;
  testID?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, testID = 'empty-state', children }: Props) {
  return (
    <View testID={testID} style={styles.area}>
      <StarBadge icon={icon} size={88} tone="accent" />
      {title !== undefined && (
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
      )}
      <AppText align="center" tone="mutedText">
        {message}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: 28 },
});
