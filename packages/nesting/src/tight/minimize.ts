const MEMORY = 6;

function dot(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

function addScaled(target: Float64Array, source: Float64Array, scale: number): void {
  for (let i = 0; i < target.length; i++) target[i]! += source[i]! * scale;
}

/** Returns the value at `point`, and writes its gradient. */
export type Objective = (point: Float64Array, gradient: Float64Array) => number;

/**
 * Limited-memory BFGS with backtracking. No coordinate moves more than `maxStep` at a time.
 * It ends with the objective last evaluated at the best point, and returns the value there.
 */
export function minimize(
  objective: Objective,
  point: Float64Array,
  maxStep: number,
  shouldStop: (value: number, iteration: number) => boolean,
): number {
  const size = point.length;
  const store = new Float64Array(size * (4 + 2 * MEMORY));
  const vector = (i: number): Float64Array => store.subarray(i * size, (i + 1) * size);
  const [gradient, trialGradient, direction, trial] = [vector(0), vector(1), vector(2), vector(3)];
  const history = Array.from({ length: MEMORY }, (_, i) => ({
    step: vector(4 + 2 * i),
    change: vector(5 + 2 * i),
    curvature: 0.5,
    alpha: 0.5,
  }));
  let stored = 0;
  let scale = 0.2;
  let value = objective(point, gradient);
  for (let iteration = 0; !shouldStop(value, iteration); iteration++) {
    direction.set(gradient);
    const oldest = Math.max(0, stored - MEMORY);
    for (let k = stored - 1; k >= oldest; k--) {
      const past = history[k % MEMORY]!;
      past.alpha = dot(past.step, direction) / past.curvature;
      addScaled(direction, past.change, -past.alpha);
    }
    for (let i = 0; i < size; i++) direction[i]! *= scale;
    for (let k = oldest; k < stored; k++) {
      const past = history[k % MEMORY]!;
      addScaled(direction, past.step, past.alpha - dot(past.change, direction) / past.curvature);
    }
    let longest = 0;
    for (let i = 0; i < size; i++) longest = Math.max(longest, Math.abs(direction[i]!));
    const descent = dot(direction, gradient);
    if (!(descent > 0)) break;

    let rate = Math.min(1, maxStep / longest);
    let trialValue = Infinity;
    for (let tries = 0; tries < 8; tries++) {
      for (let i = 0; i < size; i++) trial[i] = point[i]! - rate * direction[i]!;
      trialValue = objective(trial, trialGradient);
      if (trialValue < value) break;
      rate *= Math.max(0.1, (descent * rate) / (2 * (trialValue - value + descent * rate)));
    }
    if (!(trialValue < value)) {
      objective(point, gradient);
      if (stored === 0) break;
      stored = 0;
      continue;
    }
    const curvature = rate * (descent - dot(direction, trialGradient));
    if (curvature > 1e-10 * rate * descent) {
      const next = history[stored++ % MEMORY]!;
      for (let i = 0; i < size; i++) {
        next.step[i] = trial[i]! - point[i]!;
        next.change[i] = trialGradient[i]! - gradient[i]!;
      }
      next.curvature = curvature;
      scale = curvature / dot(next.change, next.change);
    } else scale *= 2;
    point.set(trial);
    gradient.set(trialGradient);
    value = trialValue;
  }
  return value;
}
