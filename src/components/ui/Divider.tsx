import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

export function Divider(): ReactElement {
  return <PaperDivider bold />;
}
