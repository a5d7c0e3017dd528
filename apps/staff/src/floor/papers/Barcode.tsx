import { code128, drawingSVG } from 'bwip-js/browser';
import type { ReactElement } from 'react';

export function Barcode({ code }: { code: string }): ReactElement {
  const svg = code128(
    { bcid: 'code128', text: code, height: 8, includetext: true, paddingwidth: 10 },
    drawingSVG(),
  );
  return (
    <img
      src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
      alt={`Barcode ${code}`}
      style={{ width: '2in', flex: 'none', alignSelf: 'start' }}
    />
  );
}
