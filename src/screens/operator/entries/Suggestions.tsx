import type { ReactElement } from 'react';

import { foldText } from '#contract';

import { Chip, ChipRow } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

const shown = 6;

interface Props {
  names: readonly string[] | undefined;
  typed: string | null | undefined;
  onPick: (name: string) => void;
}

/** Names that go on from what was typed in the field above, to fill it with one tap. */
export function Suggestions({ names = [], typed, onPick }: Props): ReactElement | null {
  const t = useT();
  const wanted = foldText(typed ?? '');
  const position = (name: string): number => foldText(name).indexOf(wanted);
  const matches = names
    .filter((name) => name !== typed && position(name) >= 0)
    .sort((a, b) => position(a) - position(b));
  if (matches.length === 0) return null;
  return (
    <ChipRow role="group" aria-label={t('catalogue.suggestions')}>
      {matches.slice(0, shown).map((name) => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </ChipRow>
  );
}
