import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { WheelAreaProps } from './types';

const LINE_PX = 16;

export function WheelArea({ onWheel, children }: WheelAreaProps): ReactElement {
  const area = useRef<HTMLDivElement>(null);
  const report = useEffectEvent(onWheel);
  // React's own wheel listener is passive, so it could not keep the browser from zooming the page.
  useEffect(() => {
    const element = area.current;
    if (!element) return undefined;
    const listener = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE_PX;
      report({
        x: event.clientX - left,
        y: event.clientY - top,
        deltaX: event.deltaX * unit,
        deltaY: event.deltaY * unit,
        isZoom: event.ctrlKey || event.metaKey,
      });
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);
  return (
    <div ref={area} style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}>
      {children}
    </div>
  );
}
