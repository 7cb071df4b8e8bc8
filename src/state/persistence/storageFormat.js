import * as v from "valibot";

import { NEWER_STORAGE_FORMAT, createCodedError } from "@/domain/errors";

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.looseObject({ version: v.number() })
);

export const serializeCollection = (data) =>
    JSON.stringify({ version: FORMAT_VERSION, data });

const parseRecords = (recordSchema, records) => {
    const results = records.map((record) => v.safeParse(recordSchema, record));
    const data = results.filter(({ success }) => success).map(({ output }) => output);
    return { data, isDamaged: data.length < records.length };
};

const parseFields = (fieldSchemas, fields) => {
    const results = Object.keys(fieldSchemas)
        .filter((name) => name in fields)
        .map((name) => ({ name, ...v.safeParse(fieldSchemas[name], fields[name]) }));
    const entries = results
        .filter(({ success }) => success)
        .map(({ name, output }) => [name, output]);
    return {
        data: Object.fromEntries(entries),
        isDamaged: entries.length < results.length
    };
};

/**
 * Parses a stored collection into `{ data, isDamaged }`. `data` keeps every valid record
 * or field, and is undefined if `text` is unusable as a whole.
 */
export const parseCollection = (schema, text) => {
    const envelope = v.safeParse(envelopeSchema, text);
    if (!envelope.success) return { isDamaged: true };

    const { version, data } = envelope.output;
    if (version > FORMAT_VERSION) {
        throw createCodedError(
            NEWER_STORAGE_FORMAT,
            `version must be at most ${FORMAT_VERSION}, received ${version}`
        );
    }
    if (schema.type === "array" && Array.isArray(data))
        return parseRecords(schema.item, data);
    if (schema.type === "object" && v.is(v.object({}), data))
        return parseFields(schema.entries, data);
    return { isDamaged: true };
};
