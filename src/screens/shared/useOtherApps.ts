import { useToast } from '../../components/ui';
import { dial, openUrl, openWhatsApp } from '../../utils/device/links';
import { shareText } from '../../utils/device/share';
import { useT } from '../../utils/i18n';

interface OtherApps {
  call(phone: string): void;
  whatsApp(phone: string, text?: string): void;
  open(url: string): void;
  /** Without a share sheet the text is copied, and the user is told `whenCopied`. */
  share(text: string, whenCopied: string): void;
}

/** Hands something to another app, and says so when that shows nothing by itself. */
export function useOtherApps(): OtherApps {
  const t = useT();
  const toast = useToast();

  function reportOpening(isOpen: boolean): void {
    if (!isOpen) toast(t('common.noAppForThis'), 'error');
  }

  return {
    call: (phone) => void dial(phone).then(reportOpening),
    whatsApp: (phone, text) => void openWhatsApp(phone, text).then(reportOpening),
    open: (url) => void openUrl(url).then(reportOpening),
    share: (text, whenCopied) =>
      void shareText(text).then((outcome) => {
        if (outcome === 'copied') toast(whenCopied);
        if (outcome === 'failed') toast(t('common.shareFailed'), 'error');
      }),
  };
}
