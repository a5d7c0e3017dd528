import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Grid, Stack, Tabs } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { showFailure } from '@printshop/client';
import { type SettingsEdit, settingsEdit } from '@printshop/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useAction, useQuery } from '../api';
import { Loaded } from '../parts/Loaded';
import { PageHeader } from '../parts/PageHeader';
import { Tag } from '../parts/Tag';
import { PricePreview } from './PricePreview';
import { SECTIONS } from './sections';

/** Edits wait here while the owner looks at another page. */
const unsaved = new Map<number, SettingsEdit>();

function SettingsForm({ saved }: { saved: SettingsEdit }): ReactElement {
  const [save] = useAction('saveSettings');
  // A tab's value becomes part of an element's id, where a label's spaces are not allowed.
  const [tab, setTab] = useState<string | null>('0');
  const form = useForm({ resolver: zodResolver(settingsEdit), defaultValues: saved });
  const { errors, isDirty, isSubmitting } = form.formState;
  useWindowEvent('beforeunload', (event) => isDirty && event.preventDefault());
  useEffect(() => {
    const earlier = unsaved.get(saved.version);
    if (earlier) form.reset(earlier, { keepDefaultValues: true });
    return () => void unsaved.set(saved.version, form.getValues());
  }, [form, saved.version]);

  const submit = form.handleSubmit(
    (values) =>
      save(values).then(
        () => notifications.show({ message: 'Settings saved.' }),
        (error) => showFailure(form, error),
      ),
    (faults) => {
      const faulty = SECTIONS.findIndex(({ holds }) => holds.some((name) => faults[name]));
      if (faulty >= 0) setTab(String(faulty));
    },
  );
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        <PageHeader title="Settings" note={isDirty && <Tag tone="warning">Not saved</Tag>}>
          <Button variant="default" disabled={!isDirty} onClick={() => form.reset(saved)}>
            Discard
          </Button>
          <Button type="submit" disabled={!isDirty} loading={isSubmitting}>
            Save settings
          </Button>
        </PageHeader>
        {!saved.confirmed && (
          <Alert color="yellow" mb="md">
            The shop takes no orders until you confirm its address and tax, at the bottom of the first tab.
          </Alert>
        )}
        {errors.root && (
          <Alert color="red" mb="md">
            {errors.root.message}
          </Alert>
        )}
        <Tabs value={tab} onChange={setTab} keepMounted={false}>
          <Tabs.List mb="md">
            {SECTIONS.map(({ label, holds }, index) => (
              <Tabs.Tab
                key={label}
                value={String(index)}
                rightSection={holds.some((name) => errors[name]) && <Tag tone="error">Fix</Tag>}
              >
                {label}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Grid>
            <Grid.Col span={{ base: 12, md: 8 }}>
              {SECTIONS.map(({ label, content }, index) => (
                <Tabs.Panel key={label} value={String(index)}>
                  <Stack>{content}</Stack>
                </Tabs.Panel>
              ))}
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <PricePreview saved={saved} />
            </Grid.Col>
          </Grid>
        </Tabs>
      </form>
    </FormProvider>
  );
}

export default function SettingsPage(): ReactElement {
  return (
    <Loaded query={useQuery('getSettings')}>
      {(saved) => <SettingsForm key={saved.version} saved={saved} />}
    </Loaded>
  );
}
