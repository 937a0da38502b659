import type { ReactElement } from 'react';

import { columnRoles, priceScales, type ColumnRole, type PriceListSheet } from '#contract';

import { Card, ChoiceRow, Field, SelectField } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { columnName } from './sheets';

type Layout = PriceListSheet['layout'];

const noColumn = -1;

interface Props {
  sheet: PriceListSheet;
  onChange: (layout: Layout) => void;
}

/** Which column of one sheet holds what. */
export function SheetFields({ sheet, onChange }: Props): ReactElement {
  const t = useT();
  const { layout, columns } = sheet;
  const options = columns.map(({ index, samples }) => ({
    value: index,
    label: columnName(t, sheet, index),
    description: t('catalogue.priceList.samples', { samples: samples.join(' · ') }),
  }));
  const spare = options.filter(({ value }) => columnRoles.every((role) => layout[role] !== value));
  const details = spare.filter(({ value }) => value !== layout.categoryColumn);

  /** The layout with a column freed from being a detail or the category. */
  const without = (index: number): Layout => ({
    ...layout,
    detailColumns: layout.detailColumns.filter((column) => column !== index),
    categoryColumn: layout.categoryColumn === index ? null : layout.categoryColumn,
  });

  function assign(role: ColumnRole, index: number): void {
    const { priceScale } =
      (role === 'priceColumn' && columns.find((column) => column.index === index)) || layout;
    onChange({ ...without(index), [role]: index, priceScale });
  }

  return (
    <>
      {columnRoles.map((role) => (
        <SelectField
          key={role}
          label={t(`catalogue.priceList.${role}`)}
          hint={options.find(({ value }) => value === layout[role])?.description}
          options={options}
          value={layout[role]}
          onChange={(index) => assign(role, index)}
        />
      ))}
      <SelectField
        label={t('catalogue.priceList.priceScale')}
        options={priceScales.map((value) => ({
          value,
          label: t(`catalogue.priceList.scale.times${value}`),
        }))}
        value={layout.priceScale}
        onChange={(priceScale) => onChange({ ...layout, priceScale })}
      />
      {spare.length > 0 && (
        <SelectField
          label={t('catalogue.priceList.categoryColumn')}
          options={[{ value: noColumn, label: t('catalogue.priceList.noColumn') }, ...spare]}
          value={layout.categoryColumn ?? noColumn}
          onChange={(index) =>
            onChange({ ...without(index), categoryColumn: index === noColumn ? null : index })
          }
        />
      )}
      {details.length > 0 && (
        <Field
          optional
          label={t('catalogue.priceList.detailColumns')}
          hint={t('catalogue.priceList.detailHint')}
        >
          <Card list>
            {details.map(({ value, label, description }) => {
              const checked = layout.detailColumns.includes(value);
              const added = { ...layout, detailColumns: [...layout.detailColumns, value] };
              return (
                <ChoiceRow
                  key={value}
                  kind="checkbox"
                  title={label}
                  subtitle={description}
                  checked={checked}
                  onPress={() => onChange(checked ? without(value) : added)}
                />
              );
            })}
          </Card>
        </Field>
      )}
    </>
  );
}
