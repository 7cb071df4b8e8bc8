/** Creates a listener predicate that is true when the result of any selector changed. */
export const createChangePredicate =
    (...selectors) =>
    (action, state, previousState) =>
        selectors.some((selector) => selector(state) !== selector(previousState));
