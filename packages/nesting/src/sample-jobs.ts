import { boundsOf, rectangleOutline } from './polygon';
import { createRandom, type Random } from './random';
import type { Item, Job, Point } from './types';

const steps = (count: number): number[] => Array.from({ length: count }, (_, i) => i / count);

/** Each is drawn in a square of side 1, and then stretched. */
const SHAPES: Record<string, (random: Random) => { points: Point[]; aspect: number }> = {
  badge: () => ({
    points: steps(48).map((t) => [Math.cos(t * 2 * Math.PI), Math.sin(t * 2 * Math.PI)]),
    aspect: 1,
  }),
  photo: (random) => ({ points: rectangleOutline(1, 1), aspect: 0.5 + random() * 0.7 }),
  mascot(random) {
    const waves = [2, 3, 4, 5, 7].map((lobes) => ({
      lobes,
      size: (random() * 0.55) / lobes,
      phase: random() * 7,
    }));
    const points = steps(80).map((t): Point => {
      const angle = t * 2 * Math.PI;
      const radius = waves.reduce(
        (sum, { lobes, size, phase }) => sum + size * Math.sin(lobes * angle + phase),
        1,
      );
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    });
    return { points, aspect: 0.7 + random() * 0.45 };
  },
  word(random) {
    const side = (sign: number): Point[] =>
      steps(7).flatMap((t): Point[] => {
        const y = sign * (random() < 0.3 ? 2 : 1);
        return [
          [t, y],
          [t + 0.13, y],
        ];
      });
    return { points: [...side(-1), ...side(1).reverse()], aspect: 0.25 + random() * 0.2 };
  },
  arch(random) {
    const arc = (radius: number): Point[] =>
      steps(24).map((t) => [radius * Math.sin(2 * t - 0.96), -radius * Math.cos(2 * t - 0.96)]);
    return { points: [...arc(1), ...arc(0.65).reverse()], aspect: 0.35 + random() * 0.15 };
  },
};

/** A made-up order for tests and benchmarks, with `pieces` shared unevenly among its designs. */
export function sampleJob(seed: number, designs: number, pieces: number, kinds = Object.keys(SHAPES)): Job {
  const random = createRandom(seed);
  const items = Array.from({ length: designs }, (_, i): Item => {
    const kind = kinds[Math.floor(random() * kinds.length)]!;
    const { points, aspect } = SHAPES[kind]!(random);
    const { left, top, right, bottom } = boundsOf(points);
    const widthIn = 2.5 + Math.round(random() ** 1.5 * 38) / 4;
    const outline = points.map(
      ([x, y]): Point => [
        ((x - left) / (right - left)) * widthIn,
        ((y - top) / (bottom - top)) * widthIn * aspect,
      ],
    );
    return { id: `${kind}-${i + 1}`, quantity: 1, outline };
  });
  for (let extra = designs; extra < pieces; extra++) items[Math.floor(random() ** 2 * designs)]!.quantity++;
  return { sheetWidthIn: 22, gapIn: 0.25, marginIn: 0.25, cut: 'tight', items };
}
