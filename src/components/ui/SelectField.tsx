import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { foldText } from '#contract';
import { useT } from '../../utils/i18n';
import type { ChoiceProps } from './choice';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';
import { FieldButton, type FieldButtonProps } from './FieldButton';
import { SearchField } from './SearchField';
import { Stack } from './Stack';
import { Text } from './Text';

const searchableFrom = 12;

type Props<Value> = ChoiceProps<Value> & Omit<FieldButtonProps, 'text' | 'onPress'>;

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...button
}: Props<Value>): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value);
  const wanted = foldText(search);
  const matches = options.filter(
    ({ label, keywords = [], isCatchAll }) =>
      isCatchAll || [label, ...keywords].some((words) => foldText(words).includes(wanted)),
  );

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  return (
    <>
      <FieldButton
        {...button}
        icon={chosen?.icon ?? button.icon}
        tone={chosen?.tone}
        text={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title={button.label}
        onDismiss={close}
        flush
        header={
          options.length >= searchableFrom && (
            <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
          )
        }
      >
        <View role="radiogroup" aria-label={button.label}>
          {matches.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              tone={option.tone ?? 'primary'}
              checked={option === chosen}
              onPress={() => {
                close();
                onChange(option.value);
              }}
            />
          ))}
        </View>
        {matches.length === 0 && (
          <Stack padding="xl">
            <Text quiet align="center">
              {t('common.noMatches')}
            </Text>
          </Stack>
        )}
      </Dialog>
    </>
  );
}
