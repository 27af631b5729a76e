// A vertical list of options, of which one is chosen.
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props<Value> extends ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
}

export function OptionList<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            testID={`option-${option.value}`}
            shape="card"
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            end={
              <Icon name={isSelected ? 'check-circle' : 'circle-outline'} tone={isSelected ? 'accent' : 'mutedText'} />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
