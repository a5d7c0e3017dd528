export { COLOR_FAMILIES, type ColorFamily, type ColorLook, describeColor } from './colors';
export { defaultWeightOz, kindOfShape, type ProductKind, SHAPES, type Shape, shapeOf } from './shapes';
export { compareSizes, ONE_SIZE, tidySize } from './sizes';
