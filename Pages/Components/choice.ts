// The props that every pick-one control shares.
export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
