import * as v from "valibot";

export const meditationSettingsSchema = v.object({ showCaptions: v.boolean() });
