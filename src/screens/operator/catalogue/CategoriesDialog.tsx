import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Category, Trade } from '#contract';

import { CategoryTile } from '../../../components/booking/MaterialPicture';
import { spacing, useHasLargeText } from '../../../components/theme';
import {
  Dialog,
  EmptyState,
  Icon,
  QueryState,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useCategories } from '../../../store/queries/catalogue';
import { useAllTrades } from '../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { CategoryForm, tradesOf } from './CategoryForm';

export function CategoriesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const query = useCategories();
  const tradesQuery = useAllTrades();
  const trades = tradesQuery.data;
  const [opened, setOpened] = useState<Category>();
  const edited = query.data?.find(({ name }) => name === opened?.name) ?? opened;
  return (
    <Dialog visible flush title={t('catalogue.categories.title')} onDismiss={onClose}>
      <QueryState query={query}>
        {(categories) =>
          categories.length === 0 ? (
            <EmptyState
              icon="shape-outline"
              title={t('catalogue.categories.empty')}
              message={t('catalogue.categories.howToAdd')}
            />
          ) : !trades ? (
            <QueryState query={tradesQuery} />
          ) : (
            <Stack gap="none">
              <Text quiet style={styles.purpose}>
                {t('catalogue.categories.purpose')}
              </Text>
              {categories.map((category) => (
                <CategoryRow
                  key={category.name}
                  category={category}
                  trades={trades}
                  onPress={() => setOpened(category)}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
      {edited && trades && (
        <CategoryForm category={edited} trades={trades} onClose={() => setOpened(undefined)} />
      )}
    </Dialog>
  );
}

interface RowProps {
  category: Category;
  trades: Trade[];
  onPress: () => void;
}

function CategoryRow({ category, trades, onPress }: RowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row} testID="category">
      {!useHasLargeText() && <CategoryTile drawing={category.drawing} />}
      <Stack gap="none" grow>
        <Text variant="subtitle">{format.name(category)}</Text>
        <Text variant="small" quiet>
          {tradesOf(category, trades, format) || t('catalogue.categories.noTrades')}
        </Text>
      </Stack>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
