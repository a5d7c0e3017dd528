import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useUploads } from '../data/uploads';
import { Box, Button, Card, IconButton, ProgressBar, Text } from '../ui';

/** Every upload that is under way or has failed. */
export function UploadProgress(): ReactElement | null {
  const { inProgress, dismiss } = useUploads();
  if (inProgress.length === 0) return null;
  return (
    <Card>
      {inProgress.map(({ id, name, sent, failure, retry }) => (
        <Box key={id} row gap={8}>
          <Box grow gap={4}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            {failure === undefined ? (
              <ProgressBar label={`Uploading ${name}`} share={sent} />
            ) : (
              <Text variant="caption" tone="error" role="alert">
                {failure}
              </Text>
            )}
          </Box>
          {retry && <Button label="Retry" spokenAs={`Retry ${name}`} onPress={retry} />}
          <IconButton
            label={`${failure ? 'Dismiss' : 'Cancel'} ${name}`}
            icon={X}
            onPress={() => dismiss(id)}
          />
        </Box>
      ))}
    </Card>
  );
}
