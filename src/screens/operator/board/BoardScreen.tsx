import { useState, type ReactElement } from 'react';

import { useIsWide } from '../../../components/theme';
import type { OpenAction } from './actions/actionContext';
import { BookingDialogs } from './actions/BookingDialogs';
import { DeskBoard } from './DeskBoard';
import { PhoneBoard } from './PhoneBoard';
import { useBoard } from './useBoard';

export function BoardScreen(): ReactElement {
  const board = useBoard();
  const [opened, setOpened] = useState<OpenAction | null>(null);
  const Layout = useIsWide() ? DeskBoard : PhoneBoard;
  return (
    <>
      <Layout board={board} onAction={setOpened} />
      {opened && <BookingDialogs opened={opened} onChange={setOpened} onTaskDone={board.moveOn} />}
    </>
  );
}
