import { zodResolver } from '@hookform/resolvers/zod';
import {
  Alert,
  Button,
  Center,
  Code,
  Image,
  Paper,
  PasswordInput,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { showFailure, toFailure } from '@printshop/client';
import { routes } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { renderSVG } from 'uqr';
import { client } from './api';

function Enrollment({ uri }: { uri: string }): ReactElement {
  return (
    <Stack gap="xs" align="center">
      <Text size="sm">Scan this with an authenticator app, or type its key there. You do this once.</Text>
      <Image
        w={180}
        alt="QR code for your authenticator app"
        src={`data:image/svg+xml,${encodeURIComponent(renderSVG(uri, { border: 3 }))}`}
      />
      <Code>{new URL(uri).searchParams.get('secret')}</Code>
    </Stack>
  );
}

export function SignInPage({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(routes.staffSignIn.input),
    defaultValues: { email: '', password: '', code: '' },
  });
  const [secondFactor, setSecondFactor] = useState<{ enrollUri?: string }>();
  const { errors, isSubmitting } = form.formState;
  function refused(error: unknown): void {
    const failure = toFailure(error);
    if (failure.code === 'second_factor_needed') setSecondFactor(failure as { enrollUri?: string });
    else showFailure(form, error);
  }
  const submit = form.handleSubmit((values) =>
    client.call('staffSignIn', values).then(client.startSession).then(onSignedIn, refused),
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
          {secondFactor?.enrollUri && <Enrollment uri={secondFactor.enrollUri} />}
          {secondFactor && (
            <TextInput
              label="Code from your authenticator app"
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              {...form.register('code')}
              error={errors.code?.message}
            />
          )}
          {errors.root && <Alert color="red">{errors.root.message}</Alert>}
          <Button type="submit" loading={isSubmitting}>
            Sign in
          </Button>
        </Stack>
      </Paper>
    </Center>
  );
}
