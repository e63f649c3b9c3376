import type { PropsWithChildren, ReactElement } from 'react';
import { Inline, layoutStyles } from './layout';
import { Text } from './Text';

/** A section's title, with its action as the child. */
export function Heading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Inline>
      <Text role="heading" variant="heading" style={layoutStyles.fill}>
        {title}
      </Text>
      {children}
    </Inline>
  );
}
