import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../../components/theme';
import { ChoiceRow, ListRow, Pill, Row, Text } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import {
  isTicked,
  type Line,
  type PricedLine,
  type ProblemLine,
  type SectionLine,
  type Ticks,
} from './lines';

interface Props<Shown> {
  line: Shown;
  /** Blank unless several sheets are read. */
  sheetName: (index: number) => string;
  ticks: Ticks;
  onTick: (rows: PricedLine[], ticked: boolean) => void;
}

/** One row of the file, or a heading over several. */
export function LineRow({ line, ...shared }: Props<Line>): ReactElement {
  if ('rows' in line) return <SectionRow line={line} {...shared} />;
  return 'code' in line ? (
    <ProblemRow line={line} {...shared} />
  ) : (
    <PricedRow line={line} {...shared} />
  );
}

function SectionRow({ line, ticks, onTick }: Props<SectionLine>): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const ticked = line.rows.filter((row) => isTicked(row, ticks)).length;
  return (
    <View style={styles.section}>
      <ChoiceRow
        kind="checkbox"
        title={
          line.title || t(`catalogue.priceList.${line.hasLargeMoves ? 'largeMoves' : 'otherRows'}`)
        }
        subtitle={t('catalogue.priceList.ticked', {
          ticked: format.quantity(ticked),
          total: format.quantity(line.rows.length),
        })}
        checked={ticked > 0}
        onPress={() => onTick(line.rows, ticked === 0)}
      />
    </View>
  );
}

function ProblemRow({ line, sheetName }: Props<ProblemLine>): ReactElement {
  const t = useT();
  const where = t('catalogue.priceList.line', { line: line.line });
  const facts = [sheetName(line.sheetIndex), line.name && where, line.price && `“${line.price}”`];
  return (
    <ListRow
      testID="price-list-row"
      title={line.name || where}
      subtitle={facts.filter(Boolean).join(' · ')}
    >
      <Text variant="small" tone="error">
        {t(`catalogue.priceList.problem.${line.code}`)}
      </Text>
    </ListRow>
  );
}

function PricedRow({ line, ticks, onTick }: Props<PricedLine>): ReactElement {
  const t = useT();
  const format = useFormat();
  const checked = isTicked(line, ticks);
  const before = line.change === 'changed' ? line.previousPriceIdr : null;
  const where = t('catalogue.priceList.line', { line: line.line });
  const content = {
    title: line.name,
    subtitle: `${t('catalogue.materials.per', { unit: format.unit(line.unit) })} · ${where}`,
    children: (
      <>
        {line.knownAs && (
          <Text variant="small" quiet>
            {t('catalogue.priceList.knownAs', line.knownAs)}
          </Text>
        )}
        <Row wrap gap="sm">
          <Text variant="label" tabular>
            {format.rupiah(line.priceIdr)}
          </Text>
          {before !== null && (
            <Text variant="caption" quiet tabular>
              {t('catalogue.priceList.was', { price: format.rupiah(before) })}
            </Text>
          )}
          {line.isLargeMove && (
            <Pill tone="warning" icon="alert-outline" label={t('catalogue.priceList.largeMove')} />
          )}
          {line.isWage && (
            <Pill icon="account-hard-hat-outline" label={t('catalogue.priceList.wage')} />
          )}
        </Row>
      </>
    ),
  };
  return (
    <View testID="price-list-row">
      {line.change === 'same' ? (
        <ListRow {...content} />
      ) : (
        <ChoiceRow
          {...content}
          kind="checkbox"
          checked={checked}
          onPress={() => onTick([line], !checked)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({ section: { backgroundColor: tones.neutral.soft } }));
