import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { makeStyles, radius, spacing } from '../../../components/theme';
import { Field, Row, Touchable } from '../../../components/ui';

interface Props<Name> {
  label: string;
  hint?: string;
  options: { value: Name; label: string; picture: ReactElement }[];
  /** Of each option, for pictures that stretch. They then touch. */
  width?: DimensionValue;
  value: Name | undefined;
  onChange: (value: Name) => void;
}

export function PictureField<Name extends string>({
  label,
  hint,
  options,
  width,
  value,
  onChange,
}: Props<Name>): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint}>
      <Row wrap gap={width ? 'none' : 'xs'} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.choice, { width }, option.value === value && styles.chosen]}
          >
            {option.picture}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  choice: {
    padding: 2,
    borderRadius: radius + spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: tones.primary.main },
}));
