import type { Artwork, HeldItem, OrderItem } from '@printshop/contract';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useAction, useQuery } from '../data/api';
import { Box, Button, Notice, Text, Thumb } from '../ui';
import { ArtworkPicker } from './ArtworkPicker';
import { UploadButton } from './UploadButton';
import { UploadProgress } from './UploadProgress';

function ReplaceDesign({
  held,
  design,
}: {
  held: HeldItem;
  design: HeldItem['designs'][number];
}): ReactElement {
  const [replace, { error, isRunning }] = useAction('replaceHeldArtwork');
  const [isPicking, setPicking] = useState(false);
  function send({ id: artworkId }: Artwork): void {
    setPicking(false);
    // The failure is shown from the action's state.
    replace({ id: held.itemId, artworkId, replaces: design.artworkId }).catch(() => undefined);
  }
  return (
    <Box gap={8}>
      {held.designs.length > 1 && (
        <Box row gap={12}>
          <Thumb url={design.thumbUrl} size={48} />
          <Text variant="label" numberOfLines={2} grow>
            {design.name}
          </Text>
        </Box>
      )}
      <Box gap={8}>
        <UploadButton label="Send new artwork" onUploaded={send} />
        <Button
          label="Choose from your library"
          icon={Images}
          busy={isRunning}
          onPress={() => setPicking(true)}
        />
      </Box>
      {error && <Notice tone="error" message={error.message} />}
      {isPicking && <ArtworkPicker onPick={send} onClose={() => setPicking(false)} />}
    </Box>
  );
}

/** Why the shop is holding an item, and a way to send it new artwork. Nothing for an item that is not held. */
export function HeldItemNotice({ item }: { item: OrderItem }): ReactElement | null {
  const isHeld = item.state === 'held';
  const holds = useQuery('listHeldItems', { id: item.orderId }, { skip: !isHeld });
  if (holds.error)
    return (
      <Notice
        tone="error"
        message={holds.error.message}
        action={{ label: 'Try again', onPress: holds.refetch }}
      />
    );
  const held = holds.data?.items.find(({ itemId }) => itemId === item.id);
  if (!held) return null;
  return (
    <Box gap={8}>
      {held.answeredAt ? (
        <Notice
          tone="success"
          title="New artwork sent"
          message="We'll check it, then print it within the size you ordered."
        />
      ) : (
        <Notice tone="warning" title="The shop needs your help" message={held.message} />
      )}
      {held.designs.map((design) => (
        <ReplaceDesign key={design.artworkId} held={held} design={design} />
      ))}
      <UploadProgress />
    </Box>
  );
}
