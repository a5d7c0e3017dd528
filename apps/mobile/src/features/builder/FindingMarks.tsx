import type { Finding } from '@printshop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, PIGMENT, Text } from '../../ui';

/** A speck is smaller than a screen's pixel, so its ring is at least this wide. */
const MIN_MARK = 14;
const TAG = 18;

/** Rings each finding's places on a picture of this size, and tags the first with the finding's number. */
export function FindingMarks({
  findings,
  width,
  height,
}: {
  findings: Finding[];
  width: number;
  height: number;
}): ReactElement {
  const marks = findings.flatMap(({ regions }, finding) =>
    regions.map((region, place) => {
      const size = {
        width: Math.max(MIN_MARK, region.width * width),
        height: Math.max(MIN_MARK, region.height * height),
      };
      const left = (region.x + region.width / 2) * width - size.width / 2;
      const top = (region.y + region.height / 2) * height - size.height / 2;
      return { finding, isTagged: place === 0, frame: { left, top, ...size } };
    }),
  );
  return (
    <Box aria-hidden testID="finding-marks" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      {marks.map(({ frame }, index) => (
        <Box
          key={index}
          style={[
            frame,
            {
              position: 'absolute',
              borderWidth: 2,
              borderRadius: frame.width < width ? MIN_MARK / 2 : 0,
              borderColor: PIGMENT.orange,
            },
          ]}
        />
      ))}
      {marks
        .filter(({ isTagged }) => isTagged)
        .map(({ finding, frame }) => {
          // Large marks can share a corner, so their tags line up inside it. A small mark's tag stands beside it.
          const left = frame.width > width / 2 ? frame.left + finding * TAG : frame.left + frame.width;
          return (
            <Box
              key={finding}
              radius="round"
              style={{
                position: 'absolute',
                left: Math.min(width - TAG, Math.max(0, left)),
                top: Math.min(height - TAG, Math.max(0, frame.top)),
                width: TAG,
                backgroundColor: PIGMENT.orange,
              }}
            >
              <Text variant="label" tone="onVip" align="center" allowFontScaling={false}>
                {finding + 1}
              </Text>
            </Box>
          );
        })}
    </Box>
  );
}
