import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../hooks/useAppearance';
import { Input } from './Input';
import { Stack, Inline, layoutStyles } from './layout';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  autoFocus?: boolean;
  onChange(search: string): void;
}

/** The child is the list's add button. */
export function SearchBar({
  label,
  placeholder = label,
  value,
  autoFocus,
  onChange,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { isCompact } = useAppearance();
  const Layout = isCompact ? Stack : Inline;
  return (
    <Layout gap="sm">
      <View style={!isCompact && layoutStyles.fill}>
        <Input
          icon="magnify"
          aria-label={label}
          placeholder={placeholder}
          value={value}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={200}
          onChangeText={onChange}
        />
      </View>
      {children}
    </Layout>
  );
}
