import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  inHundredths,
  issueMessage,
  limits,
  parseDecimal,
  parseQuantity,
  parseWholeNumber,
  readingsOf,
  type Parsed,
} from '#contract';
import { useFormat } from '../../utils/format';
import { useIssueText, useT } from '../../utils/i18n';
import { touchTarget, useTextScale } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Readings } from './Readings';

interface Props extends FieldProps {
  value: number;
  /** Called with valid numbers only. Once an entry is refused, it gets the earlier value back. */
  onChange: (value: number) => void;
  /** Tells when what was typed cannot be used, so that the main action can wait. */
  onValidChange?: (valid: boolean) => void;
  /** A material's quantity: up to two decimals, and zero for none. */
  quantity?: boolean;
  max?: number;
  /** For a stepper that takes the place of the button that had the keyboard's focus. */
  focusesPlus?: boolean;
}

/** A number that can be stepped or typed. In a recycled row, give it the item's id as its key. */
export function Stepper({
  value,
  onChange,
  onValidChange,
  quantity,
  max = limits.quantity,
  focusesPlus,
  ...frame
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const field = useFieldStyles();
  const textScale = useTextScale();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState<string>();
  // `12000` passes through 1200 on its way to being refused, and must not leave that behind.
  const [valueBeforeTyping, setValueBeforeTyping] = useState<number>();
  const min = quantity ? 0 : 1;
  const read = (text: string): Parsed<number> =>
    quantity ? parseQuantityOrNone(text) : parseWholeNumber(text, min, max);
  const parsed = typed === undefined ? undefined : read(typed);
  const error =
    parsed?.ok === false ? issueText(issueMessage(parsed.issue, parsed.limit)) : frame.error;
  const readings = quantity ? readingsOf(typed ?? '').map(inHundredths) : [];
  const { label } = frame;

  const unsettled = parsed !== undefined && !isUsable(parsed);
  const reportValid = useEffectEvent((valid: boolean) => onValidChange?.(valid));
  useEffect(() => {
    if (!unsettled) return undefined;
    reportValid(false);
    return () => reportValid(true);
  }, [unsettled]);

  const plus = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (focusesPlus) plus.current?.focus();
  }, [focusesPlus]);

  function type(text: string): void {
    setTyped(text);
    const next = read(text);
    if (next.ok && isUsable(next)) {
      setValueBeforeTyping(valueBeforeTyping ?? value);
      onChange(next.value);
    } else if (valueBeforeTyping !== undefined) {
      setValueBeforeTyping(undefined);
      onChange(valueBeforeTyping);
    }
  }

  function settle(next: number): void {
    setTyped(undefined);
    setValueBeforeTyping(undefined);
    onChange(next);
  }

  function pick(reading: number): void {
    if (reading <= max) settle(reading);
    else type(format.typed(reading));
  }

  function step(by: number): void {
    settle(Math.min(max, Math.max(min, inHundredths(value + by))));
  }

  function leave(): void {
    setFocused(false);
    if (parsed?.ok) settle(parsed.value);
  }

  const inputWidth = (quantity ? 64 : touchTarget) * textScale;
  const stepper = (
    <Field {...frame} error={error} remedy={<Readings readings={readings} onPick={pick} />}>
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
          ref={plus}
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
