import { useToast } from '../../components/ui';
import { useConsultationAction } from '../../store/queries/consultations';
import { useErrorText } from '../../utils/i18n';

interface Claiming {
  claim(id: string): void;
  pendingId: string | undefined;
}

/** Whoever loses a claim is told by a toast, since the consultation leaves their screen. */
export function useClaim(onClaimed?: (id: string) => void): Claiming {
  const toast = useToast();
  const errorText = useErrorText();
  const action = useConsultationAction();
  return {
    claim(id) {
      action.mutateAsync({ id, action: 'claim' }).then(
        () => onClaimed?.(id),
        (error: unknown) => toast(errorText(error), 'error'),
      );
    },
    pendingId: action.isPending ? action.variables.id : undefined,
  };
}
