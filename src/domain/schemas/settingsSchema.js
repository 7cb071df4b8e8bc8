import * as v from "valibot";

import { idSchema } from "./fields";

export const settingsSchema = v.object({
    autostart: v.boolean(),
    keepAwake: v.boolean(),
    // null follows the device.
    use24h: v.nullable(v.boolean()),
    clockColor: v.pipe(v.string(), v.hexColor())
});

export const napSettingsSchema = v.object({
    wakeMode: v.picklist(["lightAndSound", "quiet", "pulsedLight"]),
    soundId: idSchema,
    pulsedLightSoundId: idSchema
});
