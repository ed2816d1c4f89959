import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../primitives/IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value ? (
          <IconButton
            icon={X}
            label="Clear search"
            color="secondary"
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
    />
  );
}
