export type OptionValue = string | number | null;

export interface SelectOption<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
}
