import type { ReactElement } from 'react';

import { Card, IconButton, ListRow, Text } from '../../../components/ui';
import type { Draft } from '../../../store/draft/draft';
import { useDraftStore } from '../../../store/draft/useDraft';
import { usePackages } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

interface Props {
  chosen: Draft['premiumPackage'];
  from: 'BookJob' | 'Review';
}

/** The draft's premium package, or the way to one. */
export function PremiumRow({ chosen, from }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const isOffered = usePackages().data?.length !== 0;
  if (!chosen && !isOffered) return null;
  return (
    <Card list>
      <ListRow
        icon="crown-outline"
        tone="premium"
        title={chosen ? format.name(chosen) : t('draft.premium.add')}
        subtitle={chosen ? format.rupiah(chosen.priceIdr) : t('draft.premium.addHint')}
        onPress={() => navigation.navigate('PremiumServices', { from })}
        actions={
          chosen && (
            <IconButton
              icon="close"
              label={t('draft.premium.remove')}
              onPress={() => draft.update({ premiumPackage: null })}
            />
          )
        }
      >
        {chosen && (
          <Text variant="small">{format.text(chosen.description, chosen.descriptionEn)}</Text>
        )}
      </ListRow>
    </Card>
  );
}
