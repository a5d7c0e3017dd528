import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clearanceBetween, outlines } from '../test/plain-geometry';
import { checkLayout, createCollisionChecker, placeOutline, rectangleOutline } from './check';

const SHEET = { sheetWidthIn: 22, lengthIn: 24, gapIn: 0.25, marginIn: 0.25 };
const items = [
  { id: 'big', name: 'Front', outline: rectangleOutline(10, 10) },
  { id: 'small', name: 'Tag', outline: rectangleOutline(2, 2) },
];
const at = (id, xIn, yIn, rotationDeg = 0) => ({ id, xIn, yIn, rotationDeg });

test.each([
  ['exactly the gap apart', at('small', 10.5, 0.25), undefined],
  [
    'inside the gap',
    at('small', 10.4, 1),
    'Pieces 1 (Front) and 2 (Tag) are too close. Move them 0.25 in apart.',
  ],
  [
    'wholly inside another',
    at('small', 4, 4),
    'Pieces 1 (Front) and 2 (Tag) overlap. Move them 0.25 in apart.',
  ],
  [
    'turned over the edge',
    at('small', 1, 15, 90),
    'Piece 2 (Tag) must be on the sheet, at least 0.25 in from its edges.',
  ],
  [
    'nowhere',
    at('small', Number.NaN, 15),
    'Piece 2 (Tag) must be on the sheet, at least 0.25 in from its edges.',
  ],
  ['of no design', at('other', 12, 12), 'Piece 2 (other) is not part of this job.'],
])('a piece %s', (_, placement, message) => {
  const layout = { ...SHEET, placements: [at('big', 0.25, 0.25), placement] };
  expect(checkLayout({ ...SHEET, items }, layout)?.message).toBe(message);
});

test('a lost piece is reported', () => {
  const job = { ...SHEET, items: [{ ...items[0], quantity: 2 }] };
  expect(checkLayout(job, { ...SHEET, placements: [at('big', 1, 1)] }).message).toBe(
    'The sheet has 1 of Front, not 2.',
  );
});

test('after any moves and removals, both checkers find the pairs that plain geometry finds', () => {
  const inches = fc.integer({ min: 1400, max: 2600 }).map((hundredths) => hundredths / 100);
  const pose = fc.record({ xIn: inches, yIn: inches, rotationDeg: fc.integer({ min: -400, max: 400 }) });
  const move = fc.record({ id: fc.constantFrom(...'abcdef'), outline: fc.option(outlines), pose });
  const sheet = { ...SHEET, sheetWidthIn: 40, lengthIn: 40 };
  const property = fc.property(fc.array(move, { minLength: 4, maxLength: 20 }), (moves) => {
    const checker = createCollisionChecker(sheet);
    for (const { id, outline, pose } of moves)
      if (outline) checker.set(id, outline, pose);
      else checker.remove(id);
    const pieces = [...new Map(moves.map((each) => [each.id, each])).values()].filter(
      ({ outline }) => outline,
    );
    const shapeOf = ({ outline, pose }) => placeOutline(outline, pose);
    const faults = checker.faults();
    for (const piece of pieces) {
      const near = pieces.filter(
        (other) => other !== piece && clearanceBetween(shapeOf(piece), shapeOf(other)) < 0.2499,
      );
      expect(new Set(faults.get(piece.id)?.overlapping)).toEqual(new Set(near.map(({ id }) => id)));
      expect(checker.probe(piece.outline, piece.pose, piece.id).overlapping).toHaveLength(near.length);
    }
    const placements = pieces.map(({ id, pose }) => ({ id, ...pose }));
    expect(checkLayout({ ...sheet, items: pieces }, { ...sheet, placements }) === undefined).toBe(
      faults.size === 0,
    );
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('shortening the sheet marks what now hangs over its end', () => {
  const checker = createCollisionChecker(SHEET);
  expect(checker.set('front', items[0].outline, at('big', 1, 13)).isOverhanging).toBe(false);
  checker.setLength(12);
  expect(checker.faults().get('front')).toEqual({ isOverhanging: true, overlapping: [] });
});
