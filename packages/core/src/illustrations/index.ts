export { type BlankScale, drawBlank, measureBlank, type PrintArea } from './draw-blank';
export type { Placement, Side } from './pen';
