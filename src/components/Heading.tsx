import type { ReactElement } from 'react';
import { Text } from './Text';

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}
