// A setting that is on or off.
import { Platform, Switch } from 'react-native';
import { useColors } from '../../Theme/ThemeProvider';
import { LeftToRightOnWeb } from './LeftToRightOnWeb';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'start' | 'shape' | 'style' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, testID, ...rowProps }: Props) {
  const colors = useColors();
  const webProps = Platform.OS === 'web' ? { activeThumbColor: colors.text, style: { height: 26 } } : {};
  return (
    <ListRow
      shape="card"
      {...rowProps}
      end={
        <LeftToRightOnWeb>
          <Switch
            testID={testID}
            // The native Switch ignores aria-label.
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            hitSlop={10}
            thumbColor={colors.text}
            trackColor={{ true: colors.accent, false: colors.outline }}
            ios_backgroundColor={colors.outline}
            {...webProps}
          />
        </LeftToRightOnWeb>
      }
    />
  );
}
