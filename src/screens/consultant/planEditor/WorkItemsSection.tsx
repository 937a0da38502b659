import { useState, type ReactElement } from 'react';

import type { WorkNormId } from '#contract';

import { Button, Card, Section } from '../../../components/ui';
import type { TypedWorkItem } from '../../../store/plans/planDraft';
import { readWorkItem } from '../../../store/plans/planFigures';
import { useT } from '../../../utils/i18n';
import { WorkItemMeasurements } from './WorkItemMeasurements';
import { WorkItemPicker } from './WorkItemPicker';
import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  /** Gives the keyboard to the first work item that has no size, as it appears. */
  autoFocus: boolean;
  onAdd: (normIds: WorkNormId[]) => void;
}

export function WorkItemsSection({
  draft: { workItems },
  edit,
  autoFocus,
  onAdd,
}: Props): ReactElement {
  const t = useT();
  const [isPicking, setIsPicking] = useState(false);
  const firstToMeasure = workItems.find((item) => readWorkItem(item).amount === null);

  function change(key: string, changes: Partial<TypedWorkItem>): void {
    edit((draft) => ({
      workItems: draft.workItems.map((item) => (item.key === key ? { ...item, ...changes } : item)),
    }));
  }

  function remove(key: string): void {
    edit((draft) => ({ workItems: draft.workItems.filter((item) => item.key !== key) }));
  }

  return (
    <Section
      title={t('plan.workItems.title')}
      description={workItems.length === 0 ? t('plan.workItems.intro') : undefined}
    >
      {workItems.length > 0 && (
        <Card list>
          {workItems.map((item) => (
            <WorkItemMeasurements
              key={item.key}
              item={item}
              autoFocus={autoFocus && item === firstToMeasure}
              onChange={(changes) => change(item.key, changes)}
              onRemove={() => remove(item.key)}
            />
          ))}
        </Card>
      )}
      <Button
        variant="tonal"
        tone="trust"
        icon="ruler-square"
        label={t('plan.workItems.add')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <WorkItemPicker onAdd={onAdd} onDismiss={() => setIsPicking(false)} />}
    </Section>
  );
}
