import moment from "moment-timezone";
import * as v from "valibot";

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const dateSchema = v.pipe(v.string(), v.isoDate());

export const instantSchema = v.pipe(v.number(), v.safeInteger());

export const timeZoneSchema = v.pipe(
    v.string(),
    v.check((timeZone) => moment.tz.zone(timeZone) !== null)
);

export const createRangeSchema = ({ minimum, maximum }, message) =>
    v.pipe(v.number(message), v.minValue(minimum, message), v.maxValue(maximum, message));

export const createIntegerSchema = (range, message) =>
    v.pipe(createRangeSchema(range, message), v.integer(message));

/** Trims the text and counts code points, so a surrogate pair is one character. */
export const createTextSchema = (maxLength, message) =>
    v.pipe(
        v.string(),
        v.trim(),
        v.check((text) => [...text].length <= maxLength, message)
    );

/** Returns `{ output }` for valid input, otherwise `{ errors }`: one message per dotted field path. */
export const validateInput = (schema, input) => {
    const result = v.safeParse(schema, input, { abortPipeEarly: true });
    if (result.success) return { output: result.output };

    const errorEntries = result.issues.map((issue) => [
        v.getDotPath(issue),
        issue.message
    ]);
    return { errors: Object.fromEntries(errorEntries) };
};
