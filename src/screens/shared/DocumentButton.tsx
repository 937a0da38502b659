import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { documentFileName, documentKindOf, planNumberOf, type BookingDetail } from '#contract';

import { Button, ErrorNotice, Notice, Row, Stack, useToast } from '../../components/ui';
import { ApiError } from '../../store/api/ApiError';
import { useDocument, type Delivery } from '../../store/queries/documents';
import { canShareFiles } from '../../utils/device/files';
import { useLanguage, useT } from '../../utils/i18n';

type Props =
  { booking: BookingDetail; plan?: undefined } | { booking?: undefined; plan: { id: string } };

/** Saves or shares the PDF that an order or a plan has now. */
export function DocumentButton({ booking, plan }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const language = useLanguage();
  const kind = booking ? documentKindOf(booking) : 'quote';
  const number = booking ? booking.code : planNumberOf(plan);
  const { mutate, isPending, variables, error } = useDocument({
    call: booking ? 'getBookingDocument' : 'getPlanDocument',
    id: (booking ?? plan).id,
    fileName: documentFileName(kind, number, booking?.customerLanguage ?? language),
  });

  function button(delivery: Delivery): ReactElement {
    const label = t(`business.document.${delivery}.${kind}`);
    const isSave = delivery === 'save';
    return (
      <Button
        needsConnection
        variant="outlined"
        icon={isSave ? 'file-download-outline' : 'share-variant-outline'}
        label={isSave ? label : t('business.document.share.short')}
        accessibilityLabel={label}
        compact
        loading={isPending && variables === delivery}
        disabled={isPending && variables !== delivery}
        onPress={() =>
          mutate(delivery, {
            onSuccess: (outcome) => outcome === 'saved' && toast(t('business.export.saved')),
          })
        }
        style={styles.button}
        testID={`document-${delivery}`}
      />
    );
  }

  return (
    <Stack gap="sm">
      <Row wrap>
        {button('save')}
        {canShareFiles() && button('share')}
      </Row>
      {error instanceof ApiError ? (
        <ErrorNotice error={error} />
      ) : (
        error !== null && (
          <Notice tone="error" message={t(`business.document.${variables}.failed`)} />
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
