import type { ReactElement } from 'react';
import { useFormat } from '../../utils/format';
import { Chip } from './Chip';
import { Row } from './Row';

interface Props {
  readings: number[];
  onPick: (value: number) => void;
}

/** The numbers that what was typed may mean, one tap each. */
export function Readings({ readings, onPick }: Props): ReactElement | null {
  const format = useFormat();
  if (readings.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {readings.map((value) => (
        <Chip key={value} label={format.ungrouped(value)} onPress={() => onPick(value)} />
      ))}
    </Row>
  );
}
