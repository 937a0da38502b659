import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import type { CommonJob } from '#contract';

import { ActionBar, Notice, Screen, ScrollHere, TextField } from '../../../components/ui';
import { useIssueText, useT } from '../../../utils/i18n';
import { useStartCommonJob } from '../../customer/book/useStartDraft';
import { DraftCard } from '../../customer/home/DraftCard';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { CommonJobList } from './CommonJobList';
import { useCaller } from './useCaller';

/** Who is on the phone. From here on, the order is taken on the customer's own form. */
export function NewOrderScreen(): ReactElement {
  const t = useT();
  const issueText = useIssueText();
  const navigation = useAppNavigation();
  const { phone, name, isKnown, issues, refusal, change } = useCaller();
  const { start, question } = useStartCommonJob();
  const [stops, setStops] = useState(0);
  const shown = stops > 0 ? issues : {};

  function withCaller(goOn: () => void): void {
    const isStopped = Boolean(refusal ?? issues.phone ?? issues.name);
    setStops(isStopped ? stops + 1 : 0);
    if (isStopped) return;
    change({ name });
    goOn();
  }

  const proceed = (): void => withCaller(() => navigation.navigate('BookJob'));
  // The list gets one function for good, so that a keystroke does not redraw its pictures.
  const latestPick = useRef<(job: CommonJob) => void>(null);
  useLayoutEffect(() => {
    latestPick.current = (job) => withCaller(() => start({ ...job, title: job.name }));
  });
  const pick = useCallback((job: CommonJob) => latestPick.current?.(job), []);

  return (
    <Screen
      title={t('draft.phoneIn.title')}
      onBack={navigation.goBack}
      footer={<ActionBar label={t('common.continue')} onPress={proceed} />}
    >
      <DraftCard onContinue={proceed} />
      {stops > 0 && <ScrollHere key={stops} />}
      <TextField
        label={t('draft.phoneIn.phone')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
        hint={t('draft.phoneIn.phoneHint')}
        error={refusal ? t(`draft.phoneIn.refused.${refusal}`) : issueText(shown.phone)}
        value={phone}
        onChangeText={(typed) => change({ phone: typed })}
        onSubmit={proceed}
      />
      {isKnown ? (
        <Notice
          tone="trust"
          icon="account-check-outline"
          message={t('draft.phoneIn.known', { name })}
        />
      ) : (
        <TextField
          label={t('draft.phoneIn.name')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          error={issueText(shown.name)}
          value={name}
          onChangeText={(typed) => change({ name: typed })}
          onSubmit={proceed}
        />
      )}
      <CommonJobList onPick={pick} />
      {question}
    </Screen>
  );
}
