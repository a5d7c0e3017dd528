import type { Artwork } from '@printshop/contract';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { usePages } from '../data/api';
import { Box, Button, type Children, EmptyState, Icon, Sheet, Tap, Text, Thumb } from '../ui';
import { Pending } from './Pending';

export const NO_ARTWORK = 'No artwork yet — upload your first design.';

export function ArtworkPicker({
  onPick,
  onClose,
  chosenIds,
  footer,
}: {
  onPick: (artwork: Artwork) => void;
  onClose: () => void;
  /** Makes it a list of checkboxes, for choosing several. */
  chosenIds?: string[];
  footer?: Children;
}): ReactElement {
  const library = usePages('listArtwork', {});
  const { items = [], total = 0 } = library.data ?? {};
  return (
    <Sheet title="Your artwork" onClose={onClose} footer={footer}>
      {!library.data && <Pending of={[library]} heights={[120, 120]} columns={3} />}
      {library.data && total === 0 && <EmptyState icon={Images} message={NO_ARTWORK} />}
      <Box row wrap align="flex-start" style={{ margin: -4 }}>
        {items.map((artwork) => (
          <Tap
            key={artwork.id}
            label={`Use ${artwork.name}`}
            onPress={() => onPick(artwork)}
            {...(chosenIds && { role: 'checkbox', 'aria-checked': chosenIds.includes(artwork.id) })}
            gap={4}
            pad={4}
            radius="control"
            style={{ width: '33.33%' }}
          >
            <Thumb url={artwork.thumbUrl} />
            {chosenIds?.includes(artwork.id) && (
              <Box fill="text" radius="round" pad={4} style={{ position: 'absolute', top: 10, right: 10 }}>
                <Icon icon={Check} tone="page" size={16} />
              </Box>
            )}
            <Text variant="caption" numberOfLines={1}>
              {artwork.name}
            </Text>
          </Tap>
        ))}
      </Box>
      {items.length < total && (
        <Button label="Show more" busy={library.isFetching} onPress={library.loadMore} />
      )}
    </Sheet>
  );
}
