import { showFailure } from '@printshop/client';
import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, type Children, FormError, Sheet, toast } from '../ui';

interface Props<Values extends FieldValues, Output> {
  title: string;
  /** The button's label, and what is said once it has worked. */
  action: string;
  done: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: Children;
}

/** A form that closes when it is saved, and otherwise shows why it was not. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  action,
  done,
  form,
  onSubmit,
  onClose,
  children,
}: Props<Values, Output>): ReactElement {
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      onClose();
      toast(done);
    } catch (error) {
      showFailure(form, error);
    }
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      holdsInput
      footer={<Button kind="primary" label={action} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      {children}
      <FormError control={form.control} />
    </Sheet>
  );
}
