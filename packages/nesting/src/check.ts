// The part of the package that a phone needs for editing by hand. It leaves out the arranger.
export { checkLayout, type Violation } from './check-layout';
export { type CollisionChecker, type Conflicts, createCollisionChecker } from './collision-checker';
export { type Box, boundsOf, containsPoint, placeOutline, rectangleOutline } from './polygon';
export type * from './types';
