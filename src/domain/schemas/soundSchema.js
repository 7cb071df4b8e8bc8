import * as v from "valibot";

export const soundSchema = v.object({});
