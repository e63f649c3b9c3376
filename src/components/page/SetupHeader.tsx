import type { ReactElement } from 'react';
import { Stack } from '../layout';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { TitlePlate } from './TitlePlate';

/** The head of a page that is shown before a reserve is open. */
export function SetupHeader({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Stack>
      <Logo size={104} />
      <TitlePlate title={title} />
      <Text isCentered>{message}</Text>
    </Stack>
  );
}
