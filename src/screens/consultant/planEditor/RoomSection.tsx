import { useState, type ReactElement } from 'react';

import { blankRoom, type TypedRoom } from '#contract';

import { RoomFields } from '../../../components/room/RoomFields';
import { ConfirmDialog, Section } from '../../../components/ui';
import { isFromRoom, withRoom } from '../../../store/plans/draftJobs';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { SectionProps } from './sectionProps';

export function RoomSection({ draft, edit, trades }: SectionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [otherRoom, setOtherRoom] = useState<TypedRoom | null>(null);
  const hasJobs = draft.jobs.some(isFromRoom);

  function setRoom(room: TypedRoom): void {
    setOtherRoom(null);
    edit((current) => withRoom(current, room, trades, format.typed));
  }

  function change(room: TypedRoom): void {
    if (hasJobs && room.template !== draft.room.template) setOtherRoom(room);
    else setRoom(room);
  }

  return (
    <Section
      title={t('plan.room.title')}
      description={hasJobs ? undefined : t('plan.room.intro')}
      action={
        draft.room.template
          ? { label: t('plan.room.clear'), onPress: () => change(blankRoom) }
          : undefined
      }
    >
      <RoomFields value={draft.room} onChange={change} />
      {otherRoom && (
        <ConfirmDialog
          visible
          destructive
          title={t('plan.room.replaceTitle')}
          message={t('plan.room.replaceMessage')}
          confirmLabel={t('plan.room.replace')}
          dismissLabel={t('common.keepEditing')}
          onConfirm={() => setRoom(otherRoom)}
          onDismiss={() => setOtherRoom(null)}
        />
      )}
    </Section>
  );
}
