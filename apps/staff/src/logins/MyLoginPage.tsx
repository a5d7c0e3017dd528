import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Paper, PasswordInput, Stack } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { showFailure } from '@printshop/client';
import { routes } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { client, useQuery } from '../api';
import { PageHeader } from '../parts/PageHeader';

export default function MyLoginPage(): ReactElement {
  const form = useForm({
    resolver: zodResolver(routes.changeStaffPassword.input),
    defaultValues: { password: '', newPassword: '' },
  });
  const { errors, isSubmitting } = form.formState;
  function changed(): void {
    form.reset();
    notifications.show({ message: 'Password changed. Your other devices are signed out.' });
  }
  const submit = form.handleSubmit((values) =>
    client
      .call('changeStaffPassword', values)
      .then(client.startSession)
      .then(changed, (error) => showFailure(form, error)),
  );
  return (
    <>
      <PageHeader title="My login" note={useQuery('getStaffMe').data?.email} />
      <Paper component="form" onSubmit={submit} withBorder p="lg" maw={420}>
        <Stack>
          <PasswordInput
            label="Current password"
            autoComplete="current-password"
            {...form.register('password')}
            error={errors.password?.message}
          />
          <PasswordInput
            label="New password"
            autoComplete="new-password"
            {...form.register('newPassword')}
            error={errors.newPassword?.message}
          />
          {errors.root && <Alert color="red">{errors.root.message}</Alert>}
          <Button type="submit" loading={isSubmitting}>
            Change password
          </Button>
        </Stack>
      </Paper>
    </>
  );
}
