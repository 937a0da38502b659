import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Leaves out the picture. */
  cramped?: boolean;
}

export function EmptyState({ icon, title, message, tone, action, cramped }: Props): ReactElement {
  const lacksRoom = useHasLargeText() || cramped;
  return (
    <Stack gap="xl" padding="xl" align="center" justify="center" style={styles.state}>
      {!lacksRoom && <Illustration icon={icon} tone={tone} />}
      <Stack gap="sm" style={styles.words}>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message !== undefined && (
          <Text quiet align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button tone={tone === 'trust' ? tone : 'primary'} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  words: { width: '100%', maxWidth: 360 },
});
