// Wraps a control whose browser version draws correctly only in a left-to-right layout.
import { Platform, View, type ViewProps } from 'react-native';

const directionProps = Platform.OS === 'web' ? { dir: 'ltr' } : {};

export function LeftToRightOnWeb(props: ViewProps) {
  return <View {...directionProps} {...props} />;
}
