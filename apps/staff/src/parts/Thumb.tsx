import type { ReactElement } from 'react';

const CHECKS = 'repeating-conic-gradient(#E6E5E1 0 25%, #D3D2CD 0 50%) 0 0 / 10px 10px';

export function Thumb({ url, size = 40 }: { url: string | null; size?: number }): ReactElement {
  const style = { width: size, height: size, flex: 'none', borderRadius: 6, background: CHECKS };
  return url ? (
    <img src={url} alt="" loading="lazy" style={{ ...style, objectFit: 'contain' }} />
  ) : (
    <div style={style} />
  );
}
