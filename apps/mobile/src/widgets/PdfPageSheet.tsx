import type { Artwork } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useAction, usePages } from '../data/api';
import { Button, Notice, Sheet, Text } from '../ui';
import { Pending } from './Pending';
import { ThumbChoices } from './ThumbChoices';
import { EDIT_CALL } from './use-preflight';

/** Closing it keeps the page that `artwork` has. */
export function PdfPageSheet({
  artwork,
  onChosen,
}: {
  artwork: Artwork;
  onChosen: (artwork: Artwork) => void;
}): ReactElement {
  const { id, name, pageCount } = artwork;
  const pages = usePages('listArtworkPages', { id });
  const [choose, { isRunning, error }] = useAction('chooseArtworkPage');
  const items = pages.data?.items ?? [];
  return (
    <Sheet
      title="Which page?"
      onClose={() => onChosen(artwork)}
      footer={error && <Notice tone="error" message={error.message} />}
    >
      <Text tone="secondary">
        {name} has {pageCount} pages. Choose the one to print.
      </Text>
      {!pages.data && <Pending of={[pages]} heights={[120]} columns={3} />}
      <ThumbChoices
        items={items}
        nameOf={({ number }) => `Page ${number}`}
        disabled={isRunning}
        onPick={({ number }) => choose({ id, number }, EDIT_CALL).then(onChosen, () => undefined)}
      />
      {pages.data && items.length < pageCount && (
        <Button label="Show more" busy={pages.isFetching} onPress={pages.loadMore} />
      )}
    </Sheet>
  );
}
