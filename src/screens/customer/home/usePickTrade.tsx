import { useState } from 'react';

import type { Trade } from '#contract';

import { Dialog, ListRow } from '../../../components/ui';
import { hasDetails } from '../../../store/draft/draft';
import { canAddJob } from '../../../store/draft/draftJobs';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import type { Starter } from '../book/useStartDraft';

/** Opens Book Job on a trade, and first asks what becomes of an unfinished order for another. */
export function usePickTrade(): Starter<Trade> {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const [askingAbout, setAskingAbout] = useState<Trade>();
  const hasOneJob = useDraft(({ jobs }) => jobs.length === 1);
  const hasRoom = useDraft(canAddJob);

  function open(): void {
    setAskingAbout(undefined);
    navigation.navigate('BookJob', { details: true });
  }

  function book(trade: Trade): void {
    const [first] = draft.state.getState().jobs;
    if (first) draft.changeJob(first.key, { trade });
    open();
  }

  function add(trade: Trade): void {
    draft.addJob(trade);
    open();
  }

  function bookAfresh(trade: Trade): void {
    draft.clear();
    book(trade);
  }

  function pick(trade: Trade): void {
    const current = draft.state.getState();
    const chosen = current.jobs.flatMap((job) => job.trade?.id ?? []);
    if (chosen.includes(trade.id)) open();
    else if (chosen.length > 0 && hasDetails(current)) setAskingAbout(trade);
    else book(trade);
  }

  return {
    start: pick,
    question: (
      <>
        {askingAbout && (
          <Dialog
            flush
            visible
            title={t('home.draft.conflictTitle')}
            onDismiss={() => setAskingAbout(undefined)}
          >
            {hasRoom && (
              <ListRow
                icon="playlist-plus"
                tone="primary"
                title={t('draft.addTrade', { trade: format.name(askingAbout) })}
                subtitle={t('draft.addTradeHint')}
                onPress={() => add(askingAbout)}
              />
            )}
            {hasOneJob && (
              <ListRow
                icon="swap-horizontal"
                tone="primary"
                title={t('home.draft.switchTo', { trade: format.name(askingAbout) })}
                subtitle={t('home.draft.switchHint')}
                onPress={() => book(askingAbout)}
              />
            )}
            <ListRow
              icon="plus"
              tone="primary"
              title={t('home.draft.startNew')}
              subtitle={t('home.draft.startNewHint')}
              onPress={() => bookAfresh(askingAbout)}
            />
          </Dialog>
        )}
      </>
    ),
  };
}
