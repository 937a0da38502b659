import { makeStyles, spacing } from '../theme';

const markWidth = 4;

/** For a list row that can be the one open beside its list. */
export const useSelectionStyles = makeStyles(({ surface, tones }) => ({
  row: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg - markWidth,
    paddingRight: spacing.lg,
    borderLeftWidth: markWidth,
    borderLeftColor: 'transparent',
  },
  selected: { borderLeftColor: tones.primary.main, backgroundColor: surface },
}));
