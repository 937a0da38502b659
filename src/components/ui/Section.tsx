import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  description?: string;
  /** A text button beside the title, such as "Edit". */
  action?: ButtonProps;
  children: ReactNode;
}

export function Section({ title, description, action, children }: Props): ReactElement {
  return (
    <Stack style={styles.section}>
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {action && <Button variant="text" compact style={styles.action} {...action} />}
        </Row>
        {description !== undefined && (
          <Text variant="small" quiet>
            {description}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  // The button keeps its full target without making the heading taller.
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.md },
});
