export interface Random {
  /** In [min, max); [0, 1) by default. */
  drawUniform(min?: number, max?: number): number;
  /** With a mean of 0; the standard deviation is 1 by default. */
  drawGaussian(standardDeviation?: number): number;
}

/** A repeatable generator (Mulberry32) that gives the same draws in Node, a browser and Hermes. */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function drawUniform(min = 0, max = 1): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }

  function drawGaussian(standardDeviation = 1): number {
    const radius = Math.sqrt(-2 * Math.log(1 - drawUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * drawUniform());
  }

  return { drawUniform, drawGaussian };
}
