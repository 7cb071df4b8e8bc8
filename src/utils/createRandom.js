const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a seeded generator of numbers in 0..1 (Lehmer). `seed` is a positive integer. */
export const createRandom = (seed) => {
    let state = (seed * MULTIPLIER) % MODULUS;

    return () => {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    };
};
