import type { ReactElement } from 'react';

import { scheduleJobs, spanOf, type ReplacedPlan, type UnavailableItems } from '#contract';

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
import {
  phoneCustomerOf,
  photoUrlsOf,
  priceOf,
  titleOf,
  type Draft,
} from '../../../store/draft/draft';
import { hasEveryTrade, plannedJobsOf } from '../../../store/draft/draftJobs';
import { priceChangesOf } from '../../../store/draft/prices';
import { useDraft, useOrderKind, useUnsentPhotos } from '../../../store/draft/useDraft';
import { useIsOffline } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { BookingSteps } from './BookingSteps';
import { PriceChangeNotice, WithdrawnNotice } from './CatalogueNotices';
import { PhotosField } from './DescriptionFields';
import { LaterEditsNotice } from './LaterEditsNotice';
import { LeftOutNotice } from './LeftOutNotice';
import { PlanBookedNotice, PlanReplacedNotice, PlanWithdrawnNotice } from './PlanNotices';
import { PremiumRow } from './PremiumRow';
import { ReviewedCustomer } from './ReviewedCustomer';
import { ReviewedWork } from './ReviewedWork';
import {
  accountCodeOf,
  AccountRefusalNotice,
  AddressChangedNotice,
  DaysChangedNotice,
  PaymentTermsNotice,
} from './ReviewNotices';
import { SameWorkersRow } from './SameWorkersRow';
import { JobAddressField, StartDateField } from './SiteFields';
import { useCalendar } from './useCalendar';
import { useJobSite } from './useJobSite';
import { useReview } from './useReview';

const dateCodes = ['START_DATE_TOO_EARLY', 'START_DATE_TOO_LATE', 'START_DATE_CLOSED'] as const;

/** Refusals that the screen shows beside the way to put them right. */
const fixableCodes: ApiErrorCode[] = [
  'CITY_NOT_SERVED',
  'ADDRESS_MISSING',
  ...dateCodes,
  'PLAN_BOOKED',
  'PLAN_REPLACED',
  'ITEM_UNAVAILABLE',
  'UPLOAD_MISSING',
];

export function ReviewScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraft((current) => current);
  const { startDate } = draft;
  if (hasEveryTrade(draft) && startDate) return <Review draft={{ ...draft, startDate }} />;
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

function Review({ draft }: { draft: Draft & { startDate: string } }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const kind = useOrderKind();
  const site = useJobSite();
  const calendar = useCalendar();
  const isOffline = useIsOffline();
  const unsentPhotos = useUnsentPhotos();
  const {
    priced,
    overtaken,
    changedAddress,
    hasNewDays,
    openPlansOrder,
    refusal,
    isBusy,
    priceAgain,
    submit,
  } = useReview(draft);

  if (overtaken) {
    return (
      <Screen title={t('draft.review.title')} onBack={navigation.goBack}>
        <LaterEditsNotice {...overtaken} />
      </Screen>
    );
  }

  // Until the server answers, the phone's own days and total stand in, and cannot be submitted.
  const jobs = scheduleJobs(plannedJobsOf(draft), draft.startDate, calendar);
  const job = priced ?? {
    ...draft,
    ...priceOf(draft),
    ...spanOf(jobs),
    jobs,
    title: titleOf(draft),
    fromPlan: null,
    address: site.address ?? null,
    photoUrls: photoUrlsOf(draft),
  };
  const changes = priceChangesOf(draft);
  const hasNews = changes.length > 0 || changedAddress !== null || hasNewDays;
  const code = refusal?.code;
  const isUnserved = site.isUnserved || code === 'CITY_NOT_SERVED';
  const needsAddress = site.needsAddress || code === 'ADDRESS_MISSING';
  const dateProblem = site.dateProblem ?? dateCodes.find((dateCode) => dateCode === code);
  const replaced = code === 'PLAN_REPLACED' ? (refusal?.details as ReplacedPlan) : undefined;
  const isFixable = code !== undefined && fixableCodes.includes(code);
  const isOutdated = code === 'PRICE_CHANGED' || code === 'BOOKING_CHANGED';
  const accountCode = accountCodeOf(refusal);
  const isExplained = isFixable || isOutdated || accountCode !== undefined;
  const isBlocked =
    isFixable ||
    isUnserved ||
    needsAddress ||
    (kind === 'phoneIn' && !phoneCustomerOf(draft)) ||
    dateProblem !== undefined ||
    unsentPhotos !== undefined;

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
      {(isBlocked || isExplained || hasNews) && (
        <ScrollHere key={`${code} ${job.totalIdr} ${job.endDate}`} />
      )}
      {!priced && !isExplained && !isOffline && (
        <ErrorNotice error={refusal} onRetry={priceAgain} />
      )}
      {kind === 'phoneIn' && (
        <ReviewedCustomer draft={draft} priced={priced} refusal={accountCode} />
      )}
      {openPlansOrder && <PlanBookedNotice onOpenOrder={openPlansOrder} />}
      {replaced &&
        (replaced.planId ? (
          <PlanReplacedNotice planId={replaced.planId} />
        ) : (
          <PlanWithdrawnNotice />
        ))}
      {(isUnserved || needsAddress) && (
        <JobAddressField
          isUnserved={isUnserved}
          error={
            needsAddress
              ? t(kind === 'own' ? 'errors.ADDRESS_MISSING' : 'issues.REQUIRED')
              : undefined
          }
        />
      )}
      {dateProblem && <StartDateField dates={site.dates} error={t(`errors.${dateProblem}`)} />}
      {code === 'ITEM_UNAVAILABLE' && (
        <WithdrawnNotice {...(refusal?.details as UnavailableItems)} />
      )}
      {unsentPhotos && <PhotosField />}
      {kind === 'own' && accountCode && <AccountRefusalNotice refusal={refusal} />}
      {isOutdated && !hasNews && (
        <Notice tone="warning" message={t(`draft.${kind}.orderChanged`)} />
      )}
      {changedAddress && <AddressChangedNotice address={changedAddress} />}
      {hasNewDays && <DaysChangedNotice {...job} />}
      {changes.length > 0 && <PriceChangeNotice changes={changes} />}
      <LeftOutNotice />
      <PaymentTermsNotice priced={priced} />

      <Section
        title={t('jobs.heading', { count: jobs.length })}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('draft.review.editJob'),
          onPress: () => navigation.popTo('BookJob', { details: true }),
        }}
      >
        <ReviewedWork order={job} />
        <SameWorkersRow />
      </Section>
      <Section
        title={t('orders.price')}
        action={{
          label: t(
            draft.materials.length > 0 ? 'draft.review.editMaterials' : 'draft.review.addMaterials',
          ),
          onPress: () => navigation.popTo('AddMaterials', { edit: true }),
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
