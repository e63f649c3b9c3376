import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Keeps it open, as when a field inside has an error. */
  isForcedOpen?: boolean;
}

/** Content that is folded away until its title is tapped. */
export function Disclosure({
  title,
  isForcedOpen = false,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const [isOpen, setIsOpen] = useState(isForcedOpen);
  if (isForcedOpen && !isOpen) {
    setIsOpen(true);
  }
  return (
    <Stack>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.title}
      >
        <Text variant="heading" style={layoutStyles.fill}>
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', flexDirection: 'row' },
});
