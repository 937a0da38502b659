import { useEffect, useState, type ReactElement } from 'react';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { Pill } from '../ui';

const tickMs = 30_000;
const longWaitMs = 30 * 60_000;

/** How long a customer has waited. It keeps counting while it is on screen. */
export function WaitingTime({ since }: { since: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, []);

  return (
    <Pill
      icon="clock-outline"
      tone={now - Date.parse(since) > longWaitMs ? 'warning' : 'info'}
      label={t('chat.waiting', { time: format.waiting(since, now) })}
    />
  );
}
