export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** What choosing this option leads to. Only `RadioGroup` has room to show it. */
  description?: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
