import { useState, type ComponentType, type ReactElement } from 'react';

import { Button } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

/** A dialog about a whole list. */
export interface Tool {
  label: 'catalogue.arrange.open' | 'catalogue.categories.title';
  Dialog: ComponentType<{ onClose: () => void }>;
}

export function ToolButton({ label, Dialog }: Tool): ReactElement {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact variant="outlined" label={t(label)} onPress={() => setIsOpen(true)} />
      {isOpen && <Dialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
