import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { useT } from '../../utils/i18n';
import { makeStyles, spacing, typography, useIsWide, useTheme } from '../theme';
import { Field, IconButton, Row } from '../ui';
import { useFieldStyles } from '../ui/Field';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Why the text cannot be sent, already translated. */
  problem?: string;
  /** The button before the text box. */
  leading: ReactNode;
}

export function MessageInput({
  text,
  onChangeText,
  onSend,
  problem,
  leading,
}: Props): ReactElement {
  const t = useT();
  const theme = useTheme();
  const styles = useStyles();
  const field = useFieldStyles();
  const isAtDesk = useIsWide() && Platform.OS === 'web';
  const [focused, setFocused] = useState(false);
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  function send(): void {
    onSend();
    // A browser moves the focus to the button, which would close a phone's keyboard.
    input.current?.focus();
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    // A browser passes its own keyboard event, which says more than React Native's.
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <Field label={t('chat.message')} hideLabel error={problem}>
      <Row gap="xs" align="flex-end">
        {leading}
        <View
          style={[
            field.box,
            field.padded,
            styles.box,
            focused && field.focused,
            problem !== undefined && field.invalid,
          ]}
        >
          <TextInput
            ref={input}
            multiline
            autoFocus={isAtDesk}
            aria-label={t('chat.message')}
            aria-invalid={problem !== undefined}
            placeholder={t('chat.placeholder')}
            placeholderTextColor={theme.quietInk}
            cursorColor={theme.tones.trust.main}
            value={text}
            onChangeText={onChangeText}
            onKeyPress={isAtDesk ? sendOnEnter : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[field.input, styles.input]}
          />
        </View>
        <IconButton filled tone="trust" icon="send" label={t('chat.send')} onPress={send} />
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ ground }) => ({
  box: { flex: 1, marginRight: spacing.xs, backgroundColor: ground },
  input: {
    flexBasis: 0,
    minHeight: 46,
    maxHeight: 136,
    lineHeight: typography.subtitle.lineHeight,
  },
}));
