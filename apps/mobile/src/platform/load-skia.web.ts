/// <reference types="vite/client" />
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { lazy } from 'react';
import type { LazyWithSkia } from './types';

/** Skia's modules read CanvasKit as they are imported, so it has to be there first. */
export const lazyWithSkia: LazyWithSkia = (load) =>
  lazy(async () => {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
    await LoadSkiaWeb({ locateFile: () => wasmUrl });
    return load();
  });
