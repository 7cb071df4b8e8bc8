import * as v from "valibot";

import { MAX_SOUND_NAME_LENGTH, MAX_STREAM_URL_LENGTH } from "../sounds/soundLimits";
import { parseStreamUrl } from "../sounds/streamUrl";
import { createTextSchema, idSchema } from "./fields";

const nameSchema = v.pipe(
    createTextSchema(
        MAX_SOUND_NAME_LENGTH,
        `Use a name of up to ${MAX_SOUND_NAME_LENGTH} characters.`
    ),
    v.nonEmpty("Enter a name.")
);

const streamUrlSchema = v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("Enter the station’s stream address."),
    v.regex(/^https?:\/\//i, "Use an address that starts with http:// or https://."),
    v.transform((text) => parseStreamUrl(text)),
    v.string("This isn’t a complete address. Check it for typos."),
    v.maxLength(MAX_STREAM_URL_LENGTH, "This address is too long.")
);

const userFileSchema = v.object({
    id: idSchema,
    kind: v.literal("userFile"),
    name: nameSchema,
    // Relative to the sounds directory, because an iOS update can move the app's container.
    localUri: v.pipe(v.string(), v.regex(/^[\w-]+(\.\w+)?$/))
});

const stationSchema = v.object({
    id: idSchema,
    kind: v.literal("radio"),
    name: nameSchema,
    streamUrl: streamUrlSchema
});

export const soundSchema = v.variant("kind", [userFileSchema, stationSchema]);

/** A station can be tested before it has a name. */
export const stationTestSchema = v.omit(stationSchema, ["name"]);
