const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator of Park, Miller and Stockmeyer (1993). Its values are uniform between 0 and 1, exclusive. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
