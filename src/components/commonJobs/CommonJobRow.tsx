import type { ReactElement } from 'react';

import type { CommonJob } from '#contract';

import { useFormat } from '../../utils/format';
import { useHasLargeText } from '../theme';
import { Icon, Text, Touchable } from '../ui';
import { RowContent, rowStyles } from '../ui/RowContent';
import { JobDrawing } from './JobDrawing';

/** A common job in a list, where there is room to say who comes. */
export function CommonJobRow({
  job,
  onPress,
}: {
  job: CommonJob;
  onPress: () => void;
}): ReactElement {
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const name = format.name(job);
  const price = format.rupiah(job.totalIdr);
  return (
    <Touchable aria-label={`${name}, ${price}`} onPress={onPress} style={rowStyles.row}>
      {!hasLargeText && <JobDrawing picture={job.picture} height={56} width={68} />}
      <RowContent title={name} subtitle={format.title({ title: null, jobs: job.jobs })}>
        <Text variant="label" tabular>
          {price}
        </Text>
      </RowContent>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
