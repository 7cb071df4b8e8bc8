import * as v from "valibot";

export const meditationSettingsSchema = v.object({});
