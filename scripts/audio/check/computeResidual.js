const PREDICTOR_ORDER = 16;

const computeAutocorrelation = (samples) => {
    const windowed = samples.map(
        (sample, index) => sample * Math.sin((Math.PI * index) / samples.length) ** 2
    );
    return Array.from({ length: PREDICTOR_ORDER + 1 }, (_, lag) =>
        windowed
            .slice(lag)
            .reduce((sum, sample, index) => sum + sample * windowed[index], 0)
    );
};

const convolveAtIndex = (coefficients, values, index) =>
    coefficients.reduce(
        (sum, coefficient, lag) => sum + coefficient * values[index - lag],
        0
    );

/** Levinson-Durbin recursion. */
const solvePredictor = (correlation) => {
    let coefficients = [1];
    // The offsets keep `error` positive for pure tones and silence.
    let error = correlation[0] * (1 + 1e-9) + 1e-20;

    for (let order = 1; order <= PREDICTOR_ORDER; order++) {
        const reflection = -convolveAtIndex(coefficients, correlation, order) / error;
        coefficients = [...coefficients, 0].map(
            (coefficient, index, previous) =>
                coefficient + reflection * previous[order - index]
        );
        error *= 1 - reflection ** 2;
    }
    return coefficients;
};

/** Returns the absolute linear-prediction error of each sample. A click is a spike in it. */
const computeResidual = (samples) => {
    const coefficients = solvePredictor(computeAutocorrelation(samples));
    return samples.map((_, index) =>
        index < PREDICTOR_ORDER
            ? 0
            : Math.abs(convolveAtIndex(coefficients, samples, index))
    );
};

module.exports = { computeResidual };
