import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ui';
import type { Draft } from '../../../store/draft/draft';
import { draftOfCommonJob, isWorthKeeping, type ReadyWork } from '../../../store/draft/readyDraft';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export interface Starter<Content> {
  start: (content: Content) => void;
  /** Asks before an unsent order is replaced. Draw it once, anywhere on the screen. */
  question: ReactElement;
}

/** Opens Book Job on a draft that is ready but for its address and date. */
export function useStartDraft(): Starter<Draft> {
  const t = useT();
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const [asked, setAsked] = useState<{ draft: Draft; isOpen: boolean }>();
  const close = (): void => setAsked(asked && { ...asked, isOpen: false });
  const kind = asked?.draft.origin?.kind ?? 'plan';

  function open(draft: Draft): void {
    close();
    // An operator has just taken down the caller, but an address may be the last caller's.
    const { phoneIn } = store.state.getState();
    store.replace({ ...draft, phoneIn: phoneIn && { ...phoneIn, address: null } });
    navigation.navigate('BookJob');
  }

  return {
    start: (draft) =>
      isWorthKeeping(store.state.getState()) ? setAsked({ draft, isOpen: true }) : open(draft),
    question: (
      <ConfirmDialog
        visible={asked?.isOpen ?? false}
        title={t('draft.replace.title')}
        message={t(`draft.ready.${kind}.replaces`)}
        confirmLabel={t(`draft.ready.${kind}.use`)}
        dismissLabel={t('draft.replace.keep')}
        onConfirm={() => asked && open(asked.draft)}
        onDismiss={close}
      />
    ),
  };
}

export function useStartCommonJob(): Starter<ReadyWork> {
  const { start, question } = useStartDraft();
  return { start: (work) => start(draftOfCommonJob(work)), question };
}
