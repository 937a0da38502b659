import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';

const narrowPaneWidth = 400;

/** True in the second pane, which leaves the offline banner to the first. */
export const DetailPaneContext = createContext(false);

interface Props {
  primary: ReactNode;
  detail: ReactNode;
  /** Which pane has the fixed width. The other takes the rest. */
  narrow?: 'primary' | 'detail';
}

/** Two panes side by side, for a window where `useIsWide()` is true. */
export function SplitView({ primary, detail, narrow = 'primary' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      <View style={narrow === 'primary' ? styles.narrow : styles.rest}>{primary}</View>
      <View style={[styles.detail, narrow === 'detail' ? styles.narrow : styles.rest]}>
        <DetailPaneContext value>{detail}</DetailPaneContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: theme.ground },
  narrow: { width: narrowPaneWidth },
  rest: { flex: 1 },
  detail: { borderLeftWidth: 1, borderLeftColor: theme.hairline },
}));
