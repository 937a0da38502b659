import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, spacing, touchTarget, useTextScale } from '../../../components/theme';
import { Icon, Pill, Row, Text, Touchable } from '../../../components/ui';
import type { EntryKind, EntryOf } from '../../../store/queries/catalogueAdmin';
import { useT } from '../../../utils/i18n';
import type { EntryColumn } from './EntryListScreen';

const lastColumnsWidth = 112;

/** The ids that are ticked. As a prop of the list, each tick would have it measure every row again. */
export const TickedContext = createContext<ReadonlySet<string>>(new Set());

interface RowProps<Kind extends EntryKind> {
  columns: EntryColumn<Kind>[];
  entry: EntryOf<Kind>;
  /** A button after the last column. */
  action?: ReactNode;
  onToggle: (id: string) => void;
  onPress: (entry: EntryOf<Kind>) => void;
}

export function TableRow<Kind extends EntryKind>(props: RowProps<Kind>): ReactElement {
  return <Line {...props} isSelected={useContext(TickedContext).has(props.entry.id)} />;
}

function LineView<Kind extends EntryKind>({
  entry,
  isSelected,
  columns,
  action,
  onToggle,
  onPress,
}: RowProps<Kind> & { isSelected: boolean }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const texts = columns.map(({ text }) => text(entry) ?? '');
  return (
    <Row gap="none" testID="entry" style={[styles.line, isSelected && styles.selected]}>
      <TickBox
        label={t('table.select', { name: texts[0] ?? '' })}
        checked={isSelected}
        onPress={() => onToggle(entry.id)}
      />
      <Touchable onPress={() => onPress(entry)} style={styles.cells}>
        {columns.map(({ title, share = 1, isFigure }, index) => (
          <Text
            key={title}
            variant={index === 0 ? 'label' : 'small'}
            quiet={!entry.active}
            tabular={isFigure}
            align={isFigure ? 'right' : undefined}
            style={{ flex: share }}
          >
            {texts[index]}
          </Text>
        ))}
        <FixedCell>
          {entry.active ? (
            <Text variant="small" quiet>
              {t('catalogue.active')}
            </Text>
          ) : (
            <Pill icon="pause-circle-outline" label={t('catalogue.inactive')} />
          )}
        </FixedCell>
      </Touchable>
      {action !== undefined && <FixedCell>{action}</FixedCell>}
    </Row>
  );
}

/** Every row hears of a tick, and only the one that it changes is drawn. */
const Line = memo(LineView) as typeof LineView;

interface HeadProps<Kind extends EntryKind> {
  columns: EntryColumn<Kind>[];
  /** Mixed where only some rows are. */
  isSelected: boolean | 'mixed';
  hasAction: boolean;
  onToggle: () => void;
}

export function TableHead<Kind extends EntryKind>({
  columns,
  isSelected,
  hasAction,
  onToggle,
}: HeadProps<Kind>): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Row gap="none" style={[styles.line, styles.head]}>
      <TickBox label={t('table.selectAll')} checked={isSelected} onPress={onToggle} />
      <View style={styles.cells}>
        {columns.map(({ title, share = 1, isFigure }) => (
          <Text
            key={title}
            variant="caption"
            bold
            quiet
            align={isFigure ? 'right' : undefined}
            style={{ flex: share }}
          >
            {title}
          </Text>
        ))}
        <FixedCell>
          <Text variant="caption" bold quiet>
            {t('table.status')}
          </Text>
        </FixedCell>
      </View>
      {hasAction && <FixedCell />}
    </Row>
  );
}

function FixedCell({ children }: { children?: ReactNode }): ReactElement {
  return <View style={{ width: lastColumnsWidth * useTextScale() }}>{children}</View>;
}

interface TickBoxProps {
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
}

function TickBox({ label, checked, onPress }: TickBoxProps): ReactElement {
  const styles = useStyles();
  const ticked = checked === 'mixed' ? 'minus-box' : 'checkbox-marked';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.box}
    >
      <Icon
        name={checked ? ticked : 'checkbox-blank-outline'}
        tone={checked ? 'primary' : 'neutral'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ hairline, surface }) => ({
  line: { paddingHorizontal: spacing.sm },
  head: { borderBottomWidth: 1, borderBottomColor: hairline },
  selected: { backgroundColor: surface },
  box: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    minHeight: touchTarget,
    padding: spacing.sm,
  },
}));
