import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../utils/i18n';
import { fullRadius, touchTarget } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const scale = [1, 2, 3, 4, 5];

interface Props {
  value: number | null | undefined;
  /** Without it, the stars only show the rating. */
  onChange?: (rating: number) => void;
}

export function RatingStars({ value, onChange }: Props): ReactElement {
  const t = useT();
  const rating = value ?? 0;

  function star(count: number, size: number): ReactElement {
    const lit = count <= rating;
    return (
      <Icon
        key={count}
        name={lit ? 'star' : 'star-outline'}
        size={size}
        tone={lit ? 'primary' : 'neutral'}
      />
    );
  }

  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={t('common.rated', { rating })} gap="none">
        {scale.map((count) => star(count, 20))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={t('common.rating')} gap="none" justify="center">
      {scale.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === rating}
          aria-label={t('common.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          {star(count, 36)}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fullRadius,
  },
});
