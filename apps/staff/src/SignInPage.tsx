import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Center, Paper, PasswordInput, Stack, TextInput, Title } from '@mantine/core';
import { showFailure } from '@printshop/client';
import { credentials } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { client } from './api';

export function SignInPage({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(credentials), defaultValues: { email: '', password: '' } });
  const { errors, isSubmitting } = form.formState;
  const submit = form.handleSubmit((values) =>
    client
      .call('staffSignIn', values)
      .then(client.startSession)
      .then(onSignedIn, (error) => showFailure(form, error)),
  );
  return (
    <Center component="main" mih="100vh" p="md" bg="var(--page)">
      <Paper component="form" onSubmit={submit} noValidate withBorder p="xl" w={380}>
        <Stack>
          <Title order={1} size="h2">
            Back office
          </Title>
          <TextInput
            label="Email"
            type="email"
            autoComplete="username"
            autoFocus
            {...form.register('email')}
            error={errors.email?.message}
          />
          <PasswordInput
            label="Password"
            autoComplete="current-password"
            {...form.register('password')}
            error={errors.password?.message}
          />
          {errors.root && <Alert color="red">{errors.root.message}</Alert>}
          <Button type="submit" loading={isSubmitting}>
            Sign in
          </Button>
        </Stack>
      </Paper>
    </Center>
  );
}
