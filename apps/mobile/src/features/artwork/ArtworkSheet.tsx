import { zodResolver } from '@hookform/resolvers/zod';
import { showFailure } from '@printshop/client';
import { type Artwork, artworkName, type TransferType } from '@printshop/contract';
import { widestSharpIn } from '@printshop/core';
import Files from 'lucide-react-native/icons/files';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/api';
import { useNavigate } from '../../data/navigation';
import { Backdrop, Box, Button, FormError, FormField, Picture, Sheet, Text, toast } from '../../ui';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { PdfPageSheet } from '../../widgets/PdfPageSheet';
import { VersionsSheet } from '../../widgets/VersionsSheet';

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
  const [remove] = useAction('deleteArtwork');
  return (
    <ConfirmSheet
      title={`Delete ${name}?`}
      message="All its versions go. Orders you have paid for will still print, but you won't be able to reorder this design without uploading it again."
      action="Delete artwork"
      onConfirm={() => remove({ id, allVersions: true }).then(() => toast('Artwork deleted'))}
      onClose={onClose}
    />
  );
}

export function ArtworkSheet({ artwork: latest, onClose }: Props): ReactElement {
  const navigation = useNavigate();
  const [step, setStep] = useState<'rename' | 'delete' | 'versions' | 'page'>();
  const [artwork, setArtwork] = useState(latest);
  function show(version: Artwork): void {
    setArtwork(version);
    setStep(undefined);
  }
  if (step === 'versions')
    return <VersionsSheet artworkId={artwork.id} onPick={show} onClose={() => setStep(undefined)} />;
  if (step === 'page') return <PdfPageSheet artwork={artwork} onChosen={show} />;
  if (step === 'rename') return <RenameSheet artwork={artwork} onClose={onClose} />;
  if (step === 'delete') return <DeleteSheet artwork={artwork} onClose={onClose} />;
  function edit(): void {
    onClose();
    navigation.navigate('Editor', { artworkId: artwork.id });
  }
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
        {artwork.widthPx} × {artwork.heightPx} px · prints sharp{' '}
        {artwork.detailPx === null ? 'at any size' : `up to ${widestSharpIn(artwork.detailPx)} in wide`}
      </Text>
      <Box gap={8}>
        <Button kind="primary" label="Use for DTF" onPress={() => order('dtf')} />
        <Box row gap={8}>
          <Button grow label="UV-DTF" spokenAs="Use for UV-DTF" onPress={() => order('uvdtf')} />
          <Button grow label="Specialty" spokenAs="Use for Specialty" onPress={() => order('specialty')} />
        </Box>
        <Box row gap={8}>
          <Button grow kind="quiet" icon={WandSparkles} label="Edit" spokenAs="Edit artwork" onPress={edit} />
          <Button grow kind="quiet" icon={Layers} label="Versions" onPress={() => setStep('versions')} />
        </Box>
        {artwork.pageCount > 1 && (
          <Button
            kind="quiet"
            icon={Files}
            label={`Change page (${artwork.page} of ${artwork.pageCount})`}
            onPress={() => setStep('page')}
          />
        )}
        <Box row gap={8}>
          <Button grow kind="quiet" icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
          <Button grow kind="quiet" icon={Trash} label="Delete" onPress={() => setStep('delete')} />
        </Box>
      </Box>
    </Sheet>
  );
}
