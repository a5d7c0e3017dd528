import { Alert, Button, Group, Modal, Stack } from '@mantine/core';
import { showFailure } from '@printshop/client';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  /** The dialog closes when this resolves, and shows its refusal otherwise. */
  onSubmit: (values: Parsed) => Promise<unknown>;
  onClose: () => void;
  /** Mark the first field `data-autofocus`. Without one, the submit button has the focus. */
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { title, submitLabel, form, onSubmit, onClose, children } = props;
  const { errors, isSubmitting, isDirty } = form.formState;
  const submit = form.handleSubmit((values) =>
    onSubmit(values).then(onClose, (error) => showFailure(form, error)),
  );
  return (
    <Modal
      opened
      title={title}
      onClose={onClose}
      closeOnClickOutside={!isDirty}
      closeButtonProps={{ 'aria-label': 'Close' }}
    >
      <form noValidate onSubmit={submit}>
        <Stack>
          {children}
          {errors.root && <Alert color="red">{errors.root.message}</Alert>}
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onClose}>
              Back
            </Button>
            <Button type="submit" loading={isSubmitting} data-autofocus>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
