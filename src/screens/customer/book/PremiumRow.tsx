import type { ReactElement } from 'react';

import { Card, IconButton, ListRow } from '../../../components/ui';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { usePackages } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** The draft's premium package, or the way to one. */
export function PremiumRow({ from }: { from: 'BookJob' | 'Review' }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const chosen = useDraft(({ premiumPackage }) => premiumPackage);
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
      />
    </Card>
  );
}
