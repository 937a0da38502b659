import type { ReactElement } from 'react';

import { Button, Card, ReceiptLine, Stack, Text } from '../../../components/ui';
import type { Draft } from '../../../store/draft/draft';
import { useDraft } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { DraftSummary } from './DraftSummary';

// More would push the address and the date out of sight. Review lists them all.
const mostListed = 3;

interface Props {
  source: NonNullable<Draft['origin']>['kind'] | 'plan';
  onChangeDetails: () => void;
}

/** What a plan, a common job or a repeated order has already settled. */
export function ReadyCard({ source, onChangeDetails }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const materials = useDraft((draft) => draft.materials);
  return (
    <Card>
      <DraftSummary caption={t(`draft.ready.${source}.caption`)} tone="trust" />
      {materials.length > 0 && materials.length <= mostListed && (
        <Stack gap="xs" testID="ready-materials">
          {materials.map((line) => (
            <ReceiptLine
              key={line.materialId}
              label={format.name(line)}
              value={format.amount(line.quantity, line.unit)}
            />
          ))}
        </Stack>
      )}
      <Text variant="small" quiet>
        {t('draft.readyHint')}
        {source === 'earlierOrder' && ` ${t('draft.again.noPhotos')}`}
      </Text>
      <Button
        compact
        variant="outlined"
        tone="trust"
        label={t('draft.changeDetails')}
        onPress={onChangeDetails}
      />
    </Card>
  );
}
