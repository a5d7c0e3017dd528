import { zodResolver } from '@hookform/resolvers/zod';
import { showFailure } from '@printshop/client';
import { type Artwork, artworkName, type TransferType } from '@printshop/contract';
import { widestSharpIn } from '@printshop/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/api';
import { useNavigate } from '../../data/navigation';
import { Backdrop, Box, Button, FormError, FormField, Notice, Picture, Sheet, Text, toast } from '../../ui';

interface Props {
  artwork: Artwork;
  onClose: () => void;
}

function RenameSheet({ artwork: { id, name }, onClose }: Props): ReactElement {
  const [rename] = useAction('renameArtwork');
  const form = useForm({ resolver: zodResolver(artworkName), defaultValues: { name } });
  const save = form.handleSubmit((values) =>
    rename({ id, ...values }).then(onClose, (error) => showFailure(form, error)),
  );
  return (
    <Sheet
      title="Rename"
      onClose={onClose}
      holdsInput
      footer={<Button kind="primary" label="Save name" busy={form.formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}

function DeleteSheet({ artwork: { id, name }, onClose }: Props): ReactElement {
  const [remove, { isRunning, error }] = useAction('deleteArtwork');
  function deleted(): void {
    toast('Artwork deleted');
    onClose();
  }
  return (
    <Sheet title={`Delete ${name}?`} onClose={onClose}>
      <Text>
        Orders you have paid for will still print. You won't be able to reorder this design without uploading
        it again.
      </Text>
      {error && <Notice tone="error" message={error.message} />}
      <Button
        kind="danger"
        label="Delete artwork"
        busy={isRunning}
        onPress={() => remove({ id }).then(deleted, () => undefined)}
      />
      <Button label="Keep it" onPress={onClose} />
    </Sheet>
  );
}

export function ArtworkSheet({ artwork, onClose }: Props): ReactElement {
  const navigation = useNavigate();
  const [step, setStep] = useState<'rename' | 'delete'>();
  if (step === 'rename') return <RenameSheet artwork={artwork} onClose={onClose} />;
  if (step === 'delete') return <DeleteSheet artwork={artwork} onClose={onClose} />;
  function order(type: TransferType): void {
    onClose();
    navigation.navigate('Builder', { type, artworkId: artwork.id });
  }
  return (
    <Sheet title={artwork.name} onClose={onClose}>
      <Backdrop radius="card" pad={16} style={{ height: 240 }}>
        <Picture url={artwork.previewUrl} label={artwork.name} />
      </Backdrop>
      <Text variant="caption" tone="secondary">
        {artwork.widthPx} × {artwork.heightPx} px · prints sharp up to {widestSharpIn(artwork.widthPx)} in
        wide
      </Text>
      <Box gap={8}>
        <Button kind="primary" label="Use for DTF" onPress={() => order('dtf')} />
        <Box row gap={8}>
          <Button grow label="UV-DTF" spokenAs="Use for UV-DTF" onPress={() => order('uvdtf')} />
          <Button grow label="Specialty" spokenAs="Use for Specialty" onPress={() => order('specialty')} />
        </Box>
        <Box row gap={8}>
          <Button grow kind="quiet" icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
          <Button grow kind="quiet" icon={Trash} label="Delete" onPress={() => setStep('delete')} />
        </Box>
      </Box>
    </Sheet>
  );
}
