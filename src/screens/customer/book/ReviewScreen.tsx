import type { ReactElement } from 'react';

import type { UnavailableItems } from '#contract';

import { JobSummary } from '../../../components/booking/JobSummary';
import { PriceLines } from '../../../components/booking/PriceLines';
import {
  ActionBar,
  Card,
  EmptyState,
  ErrorNotice,
  Notice,
  Screen,
  ScrollHere,
  Section,
} from '../../../components/ui';
import type { ApiErrorCode } from '../../../store/api/ApiError';
import { photoUrlsOf, priceOf, type Draft } from '../../../store/draft/draft';
import { priceChangesOf } from '../../../store/draft/prices';
import { useDraft, useUnsentPhotos } from '../../../store/draft/useDraft';
import { useIsOffline } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { BookingSteps } from './BookingSteps';
import { PriceChangeNotice, WithdrawnNotice } from './CatalogueNotices';
import { PhotosField } from './DescriptionFields';
import { LaterEditsNotice } from './LaterEditsNotice';
import { PremiumRow } from './PremiumRow';
import {
  AccountRefusalNotice,
  AddressChangedNotice,
  isAccountRefusal,
  PaymentTermsNotice,
} from './ReviewNotices';
import { JobAddressField, StartDateField } from './SiteFields';
import { useJobSite } from './useJobSite';
import { useReview } from './useReview';

/** Refusals that the screen shows beside the way to put them right. */
const fixableCodes: ApiErrorCode[] = [
  'CITY_NOT_SERVED',
  'ADDRESS_MISSING',
  'START_DATE_TOO_EARLY',
  'START_DATE_TOO_LATE',
  'ITEM_UNAVAILABLE',
  'UPLOAD_MISSING',
];

export function ReviewScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraft((current) => current);
  const { trade, startDate } = draft;
  if (trade && startDate) return <Review draft={{ ...draft, trade, startDate }} />;
  return (
    <Screen title={t('draft.review.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="clipboard-edit-outline"
        title={t('draft.review.emptyTitle')}
        message={t('draft.review.emptyMessage')}
        action={{ label: t('draft.bookJob'), onPress: () => navigation.popTo('BookJob') }}
      />
    </Screen>
  );
}

type FilledDraft = Draft & { trade: NonNullable<Draft['trade']>; startDate: string };

function Review({ draft }: { draft: FilledDraft }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const site = useJobSite();
  const isOffline = useIsOffline();
  const unsentPhotos = useUnsentPhotos();
  const { priced, overtaken, changedAddress, refusal, isBusy, priceAgain, submit } =
    useReview(draft);

  if (overtaken) {
    return (
      <Screen title={t('draft.review.title')} onBack={navigation.goBack}>
        <LaterEditsNotice {...overtaken} />
      </Screen>
    );
  }

  // Until the server answers, the phone's own total stands in, and cannot be submitted.
  const job = priced ?? {
    ...draft,
    ...priceOf(draft),
    title: null,
    endDate: draft.startDate,
    jobs: [{ ...draft, ...priceOf(draft) }],
    address: site.address ?? null,
    photoUrls: photoUrlsOf(draft),
  };
  const changes = priceChangesOf(draft);
  const hasNews = changes.length > 0 || changedAddress !== null;
  const code = refusal?.code;
  const isUnserved = site.isUnserved || code === 'CITY_NOT_SERVED';
  const needsAddress = site.needsAddress || code === 'ADDRESS_MISSING';
  const dateProblem =
    site.dateProblem ??
    (code === 'START_DATE_TOO_EARLY' || code === 'START_DATE_TOO_LATE' ? code : null);
  const isFixable = code !== undefined && fixableCodes.includes(code);
  const isOutdated = code === 'PRICE_CHANGED' || code === 'BOOKING_CHANGED';
  const isExplained = isFixable || isOutdated || isAccountRefusal(refusal);
  const isBlocked =
    isFixable || isUnserved || needsAddress || dateProblem !== null || unsentPhotos !== undefined;

  return (
    <Screen
      title={t('draft.review.title')}
      onBack={navigation.goBack}
      header={<BookingSteps current="review" />}
      footer={
        <ActionBar
          needsConnection
          total={{ label: t('booking.price.total'), value: format.rupiah(job.totalIdr) }}
          label={t(hasNews ? 'draft.review.submitAnyway' : 'draft.review.submit')}
          loading={isBusy && !isBlocked}
          disabled={!priced && !isBusy}
          disabledReason={isBlocked ? t('draft.review.blocked') : undefined}
          error={priced && !isExplained ? refusal : undefined}
          onPress={submit}
        />
      }
    >
      {(isBlocked || isExplained || hasNews) && <ScrollHere key={`${code} ${job.totalIdr}`} />}
      {!priced && !isExplained && !isOffline && (
        <ErrorNotice error={refusal} onRetry={priceAgain} />
      )}
      {(isUnserved || needsAddress) && (
        <JobAddressField
          isUnserved={isUnserved}
          error={needsAddress ? t('errors.ADDRESS_MISSING') : undefined}
        />
      )}
      {dateProblem && <StartDateField dates={site.dates} error={t(`errors.${dateProblem}`)} />}
      {code === 'ITEM_UNAVAILABLE' && (
        <WithdrawnNotice {...(refusal?.details as UnavailableItems)} />
      )}
      {unsentPhotos && <PhotosField />}
      {isAccountRefusal(refusal) && <AccountRefusalNotice refusal={refusal} />}
      {isOutdated && !hasNews && <Notice tone="warning" message={t('draft.review.orderChanged')} />}
      {changedAddress && <AddressChangedNotice address={changedAddress} />}
      {changes.length > 0 && <PriceChangeNotice changes={changes} />}
      <PaymentTermsNotice priced={priced} />

      <Section
        title={t('orders.job')}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('draft.review.editJob'),
          onPress: () => navigation.popTo('BookJob', { details: true }),
        }}
      >
        <Card>
          <JobSummary job={job} />
        </Card>
      </Section>
      <Section
        title={t('orders.price')}
        action={{
          label: t(
            draft.materials.length > 0 ? 'draft.review.editMaterials' : 'draft.review.addMaterials',
          ),
          onPress: () => navigation.popTo('AddMaterials'),
        }}
      >
        <Card>
          <PriceLines job={job} totalIdr={job.totalIdr} />
        </Card>
      </Section>
      <PremiumRow chosen={draft.premiumPackage} from="Review" />
    </Screen>
  );
}
