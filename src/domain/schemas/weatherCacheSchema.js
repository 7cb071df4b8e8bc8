import * as v from "valibot";

export const weatherCacheSchema = v.object({});
