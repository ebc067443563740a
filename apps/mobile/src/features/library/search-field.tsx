import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton, TextField } from '../../ui';
import type { SearchControls } from './use-search-filters';

const MAXIMUM_QUERY_LENGTH = 200;

export function SearchField({ controls, hint }: { controls: SearchControls; hint?: string }): ReactElement {
  return (
    <TextField
      label="Search the library"
      isLabelHidden
      placeholder="Search"
      hint={hint}
      icon={Search}
      value={controls.text}
      onChangeText={controls.setText}
      maxLength={MAXIMUM_QUERY_LENGTH}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      // A keyboard's own correction rewrites the names of medicines.
      autoCorrect={false}
      trailing={
        controls.text !== '' && (
          <IconButton icon={CircleX} color="textSecondary" accessibilityLabel="Clear search" onPress={controls.reset} />
        )
      }
    />
  );
}
