/** The same numbers for the same seed (Park and Miller's generator). */
export const seededRandom = (seed) => {
  const MODULUS = 2 ** 31 - 1;
  let state = ((seed + 1) * 2654435761) % MODULUS;
  const random = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const between = (least, most) =>
    least + Math.floor(random() * (most - least + 1));
  return { random, between, pick: (list) => list[between(0, list.length - 1)] };
};
