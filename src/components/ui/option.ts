import type { IconSource } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface LabelledAction {
  label: string;
  onPress: () => void;
}
