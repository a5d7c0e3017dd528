import {
  Alert,
  Anchor,
  Badge,
  Button,
  Group,
  Pagination,
  Paper,
  SegmentedControl,
  Skeleton,
  Stack,
  Text,
  Textarea,
  Title,
} from '@mantine/core';
import { toFailure } from '@printshop/client';
import { PAGE_SIZE, PROBLEM_LABELS, type StaffProblem } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { useAction, useQuery } from '../api';
import { Thumb } from '../parts/Thumb';

const AS_TYPED = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } as const;
const when = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short' });

function AnswerForm({ id }: { id: string }): ReactElement {
  const [send, sending] = useAction('answerProblem');
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState<string>();
  return (
    <Stack
      component="form"
      gap="xs"
      onSubmit={(event) => {
        event.preventDefault();
        send({ id, answer }).catch((failure) => setError(toFailure(failure).message));
      }}
    >
      <Textarea
        label="Answer"
        description="The customer gets it as a notification, and sees it on the order."
        rows={3}
        value={answer}
        error={error}
        onChange={(event) => setAnswer(event.target.value)}
      />
      <Button type="submit" size="xs" loading={sending.isRunning} style={{ alignSelf: 'flex-start' }}>
        Send answer
      </Button>
    </Stack>
  );
}

function ProblemCard({ problem }: { problem: StaffProblem }): ReactElement {
  return (
    <Paper component="section" aria-label={`Report on order ${problem.orderNumber}`} withBorder p="md">
      <Group align="flex-start">
        <Stack gap="xs" flex="1 1 280px" miw={0}>
          <Group gap="xs">
            <Text fw={700}>Order {problem.orderNumber}</Text>
            <Badge variant="default">{PROBLEM_LABELS[problem.kind]}</Badge>
            <Text size="sm" c="dimmed">
              {problem.customerName} · {problem.customerEmail} · {when.format(new Date(problem.createdAt))}
            </Text>
          </Group>
          <Text style={AS_TYPED}>{problem.message}</Text>
          {problem.answeredAt ? (
            <Alert
              role="note"
              color="gray"
              title={`Answered ${when.format(new Date(problem.answeredAt))}`}
              style={AS_TYPED}
            >
              {problem.answer}
            </Alert>
          ) : (
            <AnswerForm id={problem.id} />
          )}
        </Stack>
        {problem.photoUrl && (
          <Anchor href={problem.photoUrl} target="_blank" aria-label="Open the photo">
            <Thumb url={problem.photoUrl} size={200} />
          </Anchor>
        )}
      </Group>
    </Paper>
  );
}

export default function ProblemsPage(): ReactElement {
  const [view, setView] = useState({ status: 'open' as 'open' | 'answered', page: 1 });
  const { currentData: data, error } = useQuery('listProblems', view, { pollingInterval: 15_000 });
  return (
    <Stack maw={960}>
      <Group justify="space-between">
        <Title order={1} size="h2">
          Problem reports
        </Title>
        <SegmentedControl
          aria-label="Show"
          data={[
            { value: 'open', label: 'Open' },
            { value: 'answered', label: 'Answered' },
          ]}
          value={view.status}
          onChange={(status) => setView({ status: status as typeof view.status, page: 1 })}
        />
      </Group>
      {error && <Alert color="red">{error.message}</Alert>}
      {!data && !error && <Skeleton height={160} />}
      {data?.total === 0 && (
        <Text c="dimmed">
          {view.status === 'open'
            ? 'No customer is waiting for an answer.'
            : 'Nothing has been answered yet.'}
        </Text>
      )}
      {data?.items.map((problem) => (
        <ProblemCard key={problem.id} problem={problem} />
      ))}
      <Pagination
        total={Math.ceil((data?.total ?? 0) / PAGE_SIZE)}
        value={view.page}
        onChange={(page) => setView({ ...view, page })}
        hideWithOnePage
      />
    </Stack>
  );
}
