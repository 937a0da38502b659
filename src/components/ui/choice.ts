import type { Tone } from '../theme';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The icon's colour, in a select. */
  tone?: Tone;
  /** In a select, it stays listed whatever is searched for. */
  isCatchAll?: boolean;
  /** In a select, other words that find it. */
  keywords?: readonly string[];
  /** A second line, in a select. */
  description?: string;
  /** A figure after the label, in filter chips. */
  count?: number | string;
}

/** The props of every control that picks one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
