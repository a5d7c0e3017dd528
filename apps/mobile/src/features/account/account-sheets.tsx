import { zodResolver } from '@hookform/resolvers/zod';
import { credentials, passwordChange, profile, type User } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/api';
import { FormField, Text } from '../../ui';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../../widgets/account-fields';
import { FormSheet } from '../../widgets/FormSheet';
import { ProfileFields } from '../../widgets/ProfileFields';

const CURRENT_PASSWORD_FIELD = {
  name: 'password',
  label: 'Current password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
} as const;

interface Props {
  onClose: () => void;
}

export function ProfileSheet({ me, onClose }: Props & { me: User }): ReactElement {
  const [save] = useAction('updateMe');
  const { name, businessName, phone } = me;
  const form = useForm({ resolver: zodResolver(profile), defaultValues: { name, businessName, phone } });
  return (
    <FormSheet
      title="Profile"
      action="Save profile"
      done="Profile saved"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <ProfileFields control={form.control} />
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: Props): ReactElement {
  const [save] = useAction('changeEmail');
  const form = useForm({ resolver: zodResolver(credentials), defaultValues: { email: '', password: '' } });
  return (
    <FormSheet
      title="Change email"
      action="Save email"
      done="Email changed"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        {...EMAIL_FIELD}
        label="New email"
        hint="You'll sign in with it, and get receipts there."
      />
      <FormField control={form.control} {...CURRENT_PASSWORD_FIELD} />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Props): ReactElement {
  const [save] = useAction('changePassword');
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { password: '', newPassword: '' },
  });
  return (
    <FormSheet
      title="Change password"
      action="Save password"
      done="Password changed"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField control={form.control} {...CURRENT_PASSWORD_FIELD} />
      <FormField control={form.control} {...NEW_PASSWORD_FIELD} name="newPassword" label="New password" />
      <Text variant="caption" tone="secondary">
        Your other devices will be signed out.
      </Text>
    </FormSheet>
  );
}
