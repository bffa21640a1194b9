import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

/** A stand-in for Math.random that repeats for a seed. */
export function seededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}
