import * as v from "valibot";

export const sleepSettingsSchema = v.object({});
