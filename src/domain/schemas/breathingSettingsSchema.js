import * as v from "valibot";

export const breathingSettingsSchema = v.object({});
