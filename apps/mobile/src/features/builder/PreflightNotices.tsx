import { effectiveDpi, MIN_SHARP_DPI, MIN_WIDTH_IN, widestSharpIn } from '@printshop/core';
import type { ReactElement } from 'react';
import { Notice } from '../../ui';
import type { SectionProps } from './section-props';

export function PreflightNotices({ data: { artwork }, plan, change }: SectionProps): ReactElement | null {
  if (!artwork || plan.problem) return null;
  const dpi = effectiveDpi(artwork.widthPx, plan.piece.widthIn);
  if (dpi >= MIN_SHARP_DPI) return null;
  const widthIn = widestSharpIn(artwork.widthPx);
  return (
    <Notice
      tone="warning"
      title={`${dpi} DPI at this size`}
      message={`Under ${MIN_SHARP_DPI} DPI a print looks soft. This picture stays sharp up to ${widthIn} in wide.`}
      action={
        widthIn >= MIN_WIDTH_IN
          ? { label: `Use ${widthIn} in`, onPress: () => change({ widthIn }) }
          : undefined
      }
    />
  );
}
