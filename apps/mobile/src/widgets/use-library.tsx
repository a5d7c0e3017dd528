import type { PagedQuery } from '@printshop/client';
import type { Reply } from '@printshop/contract';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { usePages } from '../data/api';
import { useDebounced } from '../data/use-debounced';
import { Box, Field, Icon } from '../ui';

interface Library {
  library: PagedQuery<Reply<'listArtwork'>>;
  /** Absent while there is nothing to search. */
  searchField: ReactElement | undefined;
  emptyMessage: string;
}

export function useLibrary(): Library {
  const [typed, setTyped] = useState<string>();
  const q = useDebounced(typed?.trim() ?? '', 200);
  const library = usePages('listArtwork', q ? { q } : {});
  const isSearchable = typed !== undefined || Boolean(library.data?.total);
  return {
    library,
    emptyMessage: q
      ? `No design is named “${q}”. Try fewer letters.`
      : 'No artwork yet — upload your first design.',
    searchField: isSearchable ? (
      <Field
        label="Search artwork"
        hideLabel
        placeholder="Search by name"
        inputMode="search"
        autoCorrect={false}
        maxLength={120}
        value={typed ?? ''}
        onChangeText={setTyped}
        before={
          <Box style={{ paddingLeft: 12 }}>
            <Icon icon={Search} tone="secondary" />
          </Box>
        }
      />
    ) : undefined,
  };
}
