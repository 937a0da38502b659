import { useState, type ReactElement, type ReactNode } from 'react';

import { columnRoles, type ColumnChoices, type UnclearColumns } from '#contract';

import { ActionBar, Notice, Screen, SelectField } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';

interface Props {
  fileName: string;
  unclear: UnclearColumns;
  refusal: ReactNode;
  loading: boolean;
  onChosen: (columns: ColumnChoices) => void;
  onBack: () => void;
}

export function ColumnsStep({
  fileName,
  unclear,
  refusal,
  loading,
  onChosen,
  onBack,
}: Props): ReactElement {
  const t = useT();
  const [columns, setColumns] = useState(unclear.found);
  const options = unclear.candidates.map(({ index, header, samples }) => ({
    value: index,
    label: header || t('catalogue.priceList.column', { number: index + 1 }),
    description: t('catalogue.priceList.samples', { samples: samples.join(' · ') }),
  }));
  const chosen = new Set(columnRoles.map((role) => columns[role]));
  const isComplete = !chosen.has(undefined) && chosen.size === columnRoles.length;

  return (
    <Screen
      title={t('catalogue.priceList.columnsTitle')}
      subtitle={fileName}
      onBack={onBack}
      footer={
        <ActionBar
          needsConnection
          label={t('catalogue.priceList.preview')}
          loading={loading}
          disabledReason={isComplete ? undefined : t('catalogue.priceList.threeColumns')}
          onPress={() => onChosen(columns)}
        />
      }
    >
      {refusal || <Notice message={t('catalogue.priceList.columnsUnclear')} />}
      {columnRoles.map((role) => (
        <SelectField
          key={role}
          label={t(`catalogue.priceList.${role}`)}
          placeholder={t('common.choose')}
          hint={options.find(({ value }) => value === columns[role])?.description}
          options={options}
          value={columns[role]}
          onChange={(index) => setColumns({ ...columns, [role]: index })}
        />
      ))}
    </Screen>
  );
}
