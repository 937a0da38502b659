import type { ReactElement } from 'react';

import { Stack, Text } from '../../components/ui';

export function Heading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text quiet>{message}</Text>
    </Stack>
  );
}
