import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Box, Button, Icon, Notice, Text } from '../ui';
import type { Fixed, Preflight } from './use-preflight';

interface Props {
  preflight: Preflight;
  /** The design's, for screen readers. */
  name: string;
  disabled?: boolean;
  onFixed: (fixed: Fixed) => void;
}

/** A design's preflight at a line for each finding, for tables of many designs. */
export function FindingRows({ preflight, name, disabled, onFixed }: Props): ReactElement {
  return (
    <>
      {preflight.findings.map((finding) => (
        <Box key={finding.code} row gap={8}>
          <Icon icon={TriangleAlert} tone="warning" size={16} />
          <Text variant="caption" tone="warning" grow>
            {finding.fix ? finding.title : `${finding.title}. ${finding.message}`}
          </Text>
          {finding.fix && (
            <Button
              kind="quiet"
              label={finding.fix.label}
              spokenAs={`${finding.fix.label}: ${name}`}
              busy={preflight.fixing === finding.code}
              disabled={disabled}
              onPress={() => preflight.applyFix(finding).then((fixed) => fixed && onFixed(fixed))}
            />
          )}
        </Box>
      ))}
      {preflight.error && <Notice tone="error" message={preflight.error.message} />}
    </>
  );
}
