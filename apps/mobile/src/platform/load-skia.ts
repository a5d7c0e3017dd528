import { lazy } from 'react';
import type { LazyWithSkia } from './types';

/** A phone has Skia built in. */
export const lazyWithSkia: LazyWithSkia = (load) => lazy(load);
