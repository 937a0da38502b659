import { useEffect, type ReactElement } from 'react';

import { SearchField } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useSearch } from '../../shared/useSearch';

/** Holds the typed text itself, so a keystroke redraws this field and nothing else. */
export function MaterialSearch({
  onSearch,
}: {
  onSearch: (q: string | undefined) => void;
}): ReactElement {
  const t = useT();
  const { text, setText, q } = useSearch();
  useEffect(() => onSearch(q), [onSearch, q]);
  return <SearchField label={t('draft.materials.search')} value={text} onChangeText={setText} />;
}
