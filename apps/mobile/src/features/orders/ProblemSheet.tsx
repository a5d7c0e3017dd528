import { zodResolver } from '@hookform/resolvers/zod';
import { PROBLEM_LABELS, type ProblemKind, problemReport } from '@printshop/contract';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Linking } from 'react-native';
import { useAction } from '../../data/api';
import { useDraft } from '../../data/drafts';
import { filePicker } from '../../platform/file-picker';
import type { PickedFile } from '../../platform/types';
import { Box, Button, Chip, FormField, Icon, IconButton, Notice, Text, toast } from '../../ui';
import { FormSheet } from '../../widgets/FormSheet';

function PhotoField({
  photo,
  onChange,
}: {
  photo: PickedFile | undefined;
  onChange: (photo?: PickedFile) => void;
}): ReactElement {
  const [isDenied, setDenied] = useState(false);
  async function pick(): Promise<void> {
    const picked = await filePicker.pick('photos', false);
    setDenied(picked === 'denied');
    if (picked !== 'denied') onChange(picked[0]);
  }
  if (photo)
    return (
      <Box row gap={8} fill="well" radius="control" style={{ paddingLeft: 12 }}>
        <Icon icon={Camera} />
        <Text grow numberOfLines={1}>
          {photo.name}
        </Text>
        <IconButton label="Remove the photo" icon={X} onPress={() => onChange()} />
      </Box>
    );
  return (
    <>
      {isDenied && (
        <Notice
          tone="warning"
          message="Photo access is off. Open Settings, tap Photos and allow access."
          action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <Button
        label="Add a photo"
        icon={Camera}
        onPress={() => pick().catch(() => toast("That photo couldn't be opened. Try another."))}
      />
    </>
  );
}

export function ProblemSheet({
  orderId: id,
  onClose,
}: {
  orderId: string;
  onClose: () => void;
}): ReactElement {
  const [report] = useAction('reportProblem');
  const [reportWithPhoto] = useAction('reportProblemWithPhoto');
  const [photo, setPhoto] = useState<PickedFile>();
  const [draft, keepDraft, dropDraft] = useDraft(`problem ${id}`, {
    kind: 'quality' as ProblemKind,
    message: '',
  });
  const form = useForm({ resolver: zodResolver(problemReport), defaultValues: draft });
  const kind = useController({ control: form.control, name: 'kind' }).field;
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keepDraft(values) }),
    [form, keepDraft],
  );

  async function send(values: typeof draft): Promise<void> {
    await (photo ? reportWithPhoto({ id, ...values }, { files: [photo.file] }) : report({ id, ...values }));
    dropDraft();
  }
  return (
    <FormSheet
      title="Report a problem"
      action="Send report"
      done="Report sent"
      form={form}
      onSubmit={send}
      onClose={onClose}
    >
      <Box role="group" aria-label="What went wrong" row wrap style={{ columnGap: 8 }}>
        {Object.entries(PROBLEM_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            selected={kind.value === value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </Box>
      <FormField
        control={form.control}
        name="message"
        label="What happened?"
        hint="Say which item, and how many pieces."
        multiline
      />
      <PhotoField photo={photo} onChange={setPhoto} />
    </FormSheet>
  );
}
