// A dropdown: a row that shows the chosen option and opens the others in a dialog.
import { useState } from 'react';
import { CapsuleModal } from './CapsuleModal';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { OptionList } from './OptionList';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  testID?: string;
}

export function SelectRow<Value extends string | number>({ title, testID, options, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(chosenValue: Value) {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <ListRow
        shape="card"
        testID={testID}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        end={<Icon name="chevron-down" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CapsuleModal title={title} onClose={() => setIsOpen(false)}>
          <OptionList label={title} options={options} value={value} onChange={handleChange} />
        </CapsuleModal>
      )}
    </>
  );
}
