import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useT } from '../../utils/i18n';
import { useHasLargeText } from '../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type Props = Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'autoFocus' | 'testID'>;

export function SearchField(props: Props): ReactElement {
  const t = useT();
  const hasLargeText = useHasLargeText();
  return (
    <TextField
      {...props}
      hideLabel
      icon="magnify"
      placeholder={hasLargeText ? t('common.search') : props.label}
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      onSubmit={() => Keyboard.dismiss()}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
