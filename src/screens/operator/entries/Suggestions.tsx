import type { ReactElement } from 'react';

import { foldText } from '#contract';

import { Chip, Row } from '../../../components/ui';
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
  const matches = names.filter((name) => name !== typed && foldText(name).includes(wanted));
  if (matches.length === 0) return null;
  return (
    <Row wrap role="group" aria-label={t('catalogue.suggestions')}>
      {matches.slice(0, shown).map((name) => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </Row>
  );
}
