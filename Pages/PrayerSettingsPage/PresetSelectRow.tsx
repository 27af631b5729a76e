// A dropdown whose first option, "Automatic", follows the preset of the location's country.
import { useLocale } from '../../Language/LocaleProvider';
import type { ChoiceOption } from '../Components/choice';
import { SelectRow } from '../Components/SelectRow';

const AUTOMATIC = 'automatic';

interface Props<Value> {
  title: string;
  options: ChoiceOption<Value>[];
  presetValue: Value;
  /** Null is "Automatic". */
  value: Value | null;
  onChange: (value: Value | null) => void;
  testID: string;
}

export function PresetSelectRow<Value extends string>({
  options,
  presetValue,
  value,
  onChange,
  ...rowProps
}: Props<Value>) {
  const { t } = useLocale();
  const presetLabel = options.find((option) => option.value === presetValue)?.label;
  const automaticOption: ChoiceOption<typeof AUTOMATIC> = {
    value: AUTOMATIC,
    label: t('prayer.settings.automatic', { value: presetLabel }),
    description: t('prayer.settings.automaticDetail'),
  };
  return (
    <SelectRow<Value | typeof AUTOMATIC>
      options={[automaticOption, ...options]}
      value={value ?? AUTOMATIC}
      onChange={(chosenValue) => onChange(chosenValue === AUTOMATIC ? null : chosenValue)}
      {...rowProps}
    />
  );
}
