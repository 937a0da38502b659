import { memo, useState, type ReactElement } from 'react';

import { blankRoom, type TypedRoom } from '#contract';

import { RoomFields } from '../../../components/room/RoomFields';
import { ConfirmDialog, Section } from '../../../components/ui';
import { withRoom } from '../../../store/plans/draftJobs';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  room: TypedRoom;
  /** The room has been laid out as jobs. */
  hasJobs: boolean;
}

function RoomSectionView({ room: typed, hasJobs, edit, trades }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [otherRoom, setOtherRoom] = useState<TypedRoom | null>(null);

  function setRoom(room: TypedRoom): void {
    setOtherRoom(null);
    edit((current) => withRoom(current, room, trades, format.typed));
  }

  function change(room: TypedRoom): void {
    if (hasJobs && room.template !== typed.template) setOtherRoom(room);
    else setRoom(room);
  }

  return (
    <Section
      title={t('plan.room.title')}
      description={hasJobs ? undefined : t('plan.room.intro')}
      action={
        typed.template
          ? { label: t('plan.room.clear'), onPress: () => change(blankRoom) }
          : undefined
      }
    >
      <RoomFields value={typed} onChange={change} />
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

export const RoomSection = memo(RoomSectionView);
