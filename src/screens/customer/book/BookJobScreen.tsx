import { useState, type ReactElement } from 'react';

import { Screen, ScrollHere } from '../../../components/ui';
import { hasEveryTrade } from '../../../store/draft/draftJobs';
import { useDraft, useOrderKind, useUnsentPhotos } from '../../../store/draft/useDraft';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { BookingSteps } from './BookingSteps';
import { useCatalogueNotices } from './CatalogueNotices';
import { DescriptionField, descriptionIssue, PhotosField } from './DescriptionFields';
import { MaterialsAhead } from './FetchAhead';
import { JobsFields, titleIssue } from './JobsFields';
import { LeftOutNotice } from './LeftOutNotice';
import { PremiumRow } from './PremiumRow';
import { ReadyCard } from './ReadyCard';
import { SameWorkersRow } from './SameWorkersRow';
import { JobAddressField, StartDateField } from './SiteFields';
import { SubtotalBar } from './SubtotalBar';
import { useJobSite, useUsualAddress } from './useJobSite';

export function BookJobScreen({ route }: ScreenProps<'BookJob'>): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const kind = useOrderKind();
  const callerName = useDraft(({ phoneIn }) => phoneIn?.name);
  const site = useJobSite();
  const notices = useCatalogueNotices();
  const counts = useRefusedFields();
  const hasTrades = useDraft(hasEveryTrade);
  const hasStartDate = useDraft((draft) => draft.startDate !== null);
  const premiumPackage = useDraft((draft) => draft.premiumPackage);
  const source = useDraft(({ plan, origin }) => (plan ? 'plan' : origin?.kind));
  const hasBadDescription = useDraft((draft) => descriptionIssue(draft) !== undefined);
  const hasBadTitle = useDraft((draft) => titleIssue(draft) !== undefined);
  const unsentPhotos = useUnsentPhotos();
  // What the latest press of the button ran into. The form scrolls to it then, and only then.
  const [stop, setStop] = useState<{ need?: string; presses: number }>({ presses: 0 });
  const hasTried = stop.need !== undefined;
  const usualAddress = useUsualAddress();

  // Ready content has settled everything but where and when.
  const asksOnlySite =
    source !== undefined &&
    hasTrades &&
    !hasBadTitle &&
    !hasBadDescription &&
    !route.params?.details;
  const needs = {
    title: hasBadTitle,
    trade: !hasTrades,
    counts: counts.hasAny,
    address: site.needsAddress,
    servedCity: site.isUnserved,
    startDate: !hasStartDate || site.dateProblem !== null,
    description: hasBadDescription,
    failedPhoto: unsentPhotos === 'failed',
    photos: unsentPhotos === 'uploading',
  };
  const firstNeed = (Object.keys(needs) as (keyof typeof needs)[]).find((need) => needs[need]);
  const errorFor = (need: keyof typeof needs): string | undefined =>
    hasTried && needs[need] ? t('issues.REQUIRED') : undefined;

  const stopAt = (...these: (keyof typeof needs)[]): ReactElement | false =>
    these.some((need) => need === stop.need && needs[need]) && <ScrollHere key={stop.presses} />;

  function proceed(): void {
    setStop({ need: firstNeed, presses: stop.presses + 1 });
    if (!firstNeed) navigation.navigate(asksOnlySite ? 'Review' : 'AddMaterials');
  }

  return (
    <Screen
      title={t(kind === 'own' ? 'draft.bookJob' : 'draft.phoneIn.title')}
      subtitle={callerName}
      onBack={navigation.goBack}
      header={<BookingSteps current="job" />}
      footer={
        <SubtotalBar
          withFee={asksOnlySite}
          label={t(asksOnlySite ? 'draft.toReview' : 'common.continue')}
          hint={hasTried && firstNeed ? t(`draft.needs.${firstNeed}`) : undefined}
          loading={usualAddress.isOnItsWay}
          onPress={proceed}
        />
      }
    >
      {stopAt('title', 'counts')}
      {notices}
      <LeftOutNotice />
      {asksOnlySite ? (
        <ReadyCard
          source={source}
          onChangeDetails={() => navigation.setParams({ details: true })}
        />
      ) : (
        <JobsFields
          tradeError={errorFor('trade')}
          tradeStop={stop.need === 'trade' ? stop.presses : undefined}
          onValidChange={counts.report}
        />
      )}
      {stopAt('address', 'servedCity')}
      <JobAddressField isUnserved={site.isUnserved} error={errorFor('address')} />
      {stopAt('startDate')}
      <StartDateField
        dates={site.dates}
        error={site.dateProblem ? t(`errors.${site.dateProblem}`) : errorFor('startDate')}
      />
      <SameWorkersRow />
      {!asksOnlySite && (
        <>
          {stopAt('description')}
          <DescriptionField />
          {stopAt('failedPhoto', 'photos')}
          <PhotosField />
        </>
      )}
      {premiumPackage && <PremiumRow chosen={premiumPackage} from="BookJob" />}
      {!asksOnlySite && hasTrades && <MaterialsAhead />}
    </Screen>
  );
}
