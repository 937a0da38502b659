import { useState, type ReactElement } from 'react';
import { useT } from '../../utils/i18n';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { useWaitsForConnection } from './offline';
import { ReviewNotice } from './ReviewNotice';
import { SubmitContext } from './TextField';
import type { Review } from './useRecordForm';

interface Props extends Omit<ConfirmDialogProps, 'confirmLabel' | 'onConfirm'> {
  submitLabel?: string;
  onSubmit: () => void;
  /** Whether anything was typed. Closing then asks first. */
  dirty?: boolean;
  /** From `useReview`. Nothing is saved over a change that the user has not seen. */
  review?: Review;
}

/** A short form in a dialog. Enter in a single-line field submits it. */
export function FormDialog({
  submitLabel,
  onSubmit,
  dirty,
  review,
  onDismiss,
  children,
  ...dialog
}: Props): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  // While it saves, the change is the user's own.
  const needsReview = review !== undefined && review.changes.length > 0 && !dialog.loading;
  const disabled = dialog.disabled || needsReview;
  const blocked = useWaitsForConnection(dialog.needsConnection) || dialog.loading || disabled;
  return (
    <ConfirmDialog
      {...dialog}
      disabled={disabled}
      {...(needsReview && { notice: <ReviewNotice {...review} />, error: undefined })}
      confirmLabel={submitLabel ?? t('common.save')}
      onConfirm={onSubmit}
      onDismiss={dirty ? () => setAsking(true) : onDismiss}
    >
      <SubmitContext value={blocked ? undefined : onSubmit}>{children}</SubmitContext>
      {/* Inside the first dialog, which iOS would otherwise take down to show it. */}
      <ConfirmDialog
        visible={asking}
        destructive
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        dismissLabel={t('common.keepEditing')}
        onDismiss={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onDismiss();
        }}
      />
    </ConfirmDialog>
  );
}
