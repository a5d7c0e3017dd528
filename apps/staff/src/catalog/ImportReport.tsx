import { Alert, List, Paper, Progress, ScrollArea, Stack, Table, Text, Title } from '@mantine/core';
import { type CatalogImport, IMPORT_STAGES } from '@printshop/contract';
import type { ReactElement, ReactNode } from 'react';

const count = (value: number): string => value.toLocaleString('en-US');

function Changes({ run }: { run: CatalogImport }): ReactElement {
  const row = (
    noun: string,
    listed: number,
    { added, changed, discontinued }: CatalogImport['changes']['products'],
  ) => [noun, ...[listed, added, changed, discontinued].map(count)];
  return (
    <>
      <Table
        maw={560}
        aria-label="Changes"
        data={{
          head: ['What', 'In the files', 'New', 'Changed', 'Discontinued'],
          body: [
            row('Products', run.products, run.changes.products),
            row('Variants', run.variants, run.changes.variants),
          ],
        }}
      />
      {run.examples.length === 0 ? null : (
        <List size="sm" aria-label="Examples of the changes">
          {run.examples.map((example, position) => (
            <List.Item key={position}>{example}</List.Item>
          ))}
        </List>
      )}
    </>
  );
}

/** An import's progress while it runs, then what it changed and its problems. `children` is the next action. */
export function ImportReport({ run, children }: { run: CatalogImport; children?: ReactNode }): ReactElement {
  const ofRows = run.problems.filter(({ row }) => row > 0);
  const headings = {
    running: `${IMPORT_STAGES[run.stage]}…`,
    failed: 'Nothing was imported',
    done: run.dryRun ? 'Dry run: what an import would change' : 'Imported',
  };
  return (
    <Paper withBorder p="md">
      <Stack gap="sm" align="stretch">
        <div role="status">
          <Title order={2} fz="lg">
            {headings[run.status]}
          </Title>
          <Text size="sm" c="dimmed">
            {run.files.join(', ')}
          </Text>
        </div>
        {run.status === 'running' && <Progress value={run.progress * 100} aria-label="Progress" />}
        {run.problems
          .filter(({ row }) => row === 0)
          .map(({ message }) => (
            <Alert key={message} color={run.status === 'failed' ? 'red' : 'yellow'}>
              {message}
            </Alert>
          ))}
        {run.status === 'done' && <Changes run={run} />}
        {children}
        {ofRows.length > 0 && (
          <>
            <Title order={3} fz="md">
              Problems: {count(run.problemCount)}
              {run.problemCount > run.problems.length && ` (the first ${count(ofRows.length)} are listed)`}
            </Title>
            <ScrollArea.Autosize mah={320} viewportProps={{ tabIndex: 0 }}>
              <Table
                stickyHeader
                aria-label="Problems"
                data={{
                  head: ['File', 'Row', 'Problem'],
                  body: ofRows.map(({ file, row, message }) => [file, row, message]),
                }}
              />
            </ScrollArea.Autosize>
          </>
        )}
      </Stack>
    </Paper>
  );
}
