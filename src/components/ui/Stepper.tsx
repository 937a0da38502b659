import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  issueMessage,
  limits,
  parseDecimal,
  parseQuantity,
  parseWholeNumber,
  type Parsed,
} from '#contract';
import { useFormat } from '../../utils/format';
import { useIssueText, useT } from '../../utils/i18n';
import { touchTarget, useTextScale } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends FieldProps {
  value: number;
  /** Called with valid numbers only. */
  onChange: (value: number) => void;
  /** Tells when what was typed cannot be used, so that the main action can wait. */
  onValidChange?: (valid: boolean) => void;
  /** A material's quantity: up to two decimals, and zero for none. */
  quantity?: boolean;
  max?: number;
}

/** A number that can be stepped or typed. In a recycled row, give it the item's id as its key. */
export function Stepper({
  value,
  onChange,
  onValidChange,
  quantity,
  max = limits.quantity,
  ...frame
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const field = useFieldStyles();
  const textScale = useTextScale();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState<string>();
  const min = quantity ? 0 : 1;
  const read = (text: string): Parsed<number> =>
    quantity ? parseQuantityOrNone(text) : parseWholeNumber(text, min, max);
  const parsed = typed === undefined ? undefined : read(typed);
  const error =
    parsed?.ok === false ? issueText(issueMessage(parsed.issue, parsed.limit)) : frame.error;
  const { label } = frame;

  const unsettled = parsed !== undefined && !isUsable(parsed);
  const reportValid = useEffectEvent((valid: boolean) => onValidChange?.(valid));
  useEffect(() => {
    if (!unsettled) return undefined;
    reportValid(false);
    return () => reportValid(true);
  }, [unsettled]);

  function type(text: string): void {
    setTyped(text);
    const next = read(text);
    if (next.ok && isUsable(next)) onChange(next.value);
  }

  function settle(next: number): void {
    setTyped(undefined);
    onChange(next);
  }

  function step(by: number): void {
    settle(Math.min(max, Math.max(min, Math.round((value + by) * 100) / 100)));
  }

  function leave(): void {
    setFocused(false);
    if (parsed?.ok) settle(parsed.value);
  }

  const inputWidth = (quantity ? 64 : touchTarget) * textScale;
  const stepper = (
    <Field {...frame} error={error}>
      <View style={[field.box, focused && field.focused, Boolean(error) && field.invalid]}>
        <IconButton
          icon="minus"
          tone="primary"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          inputMode={quantity ? 'decimal' : 'numeric'}
          selectTextOnFocus
          maxLength={12}
          value={typed ?? format.quantity(value)}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={[field.input, styles.input, { width: inputWidth }]}
        />
        <IconButton
          icon="plus"
          tone="primary"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </View>
    </Field>
  );
  // In a row its width is fixed, so that an error does not move it from under the finger.
  return frame.hideLabel ? (
    <View style={{ width: inputWidth + 2 * (touchTarget + 1) }}>{stepper}</View>
  ) : (
    stepper
  );
}

/** Zero waits until the field is left: it may be the start of `0,5`, and would remove its row. */
function isUsable(parsed: Parsed<number>): boolean {
  return parsed.ok && parsed.value > 0;
}

function parseQuantityOrNone(text: string): Parsed<number> {
  const parsed = parseDecimal(text.trim() || '0');
  return parsed.ok && parsed.value === 0 ? parsed : parseQuantity(text);
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontWeight: '700', fontVariant: ['tabular-nums'] },
});
