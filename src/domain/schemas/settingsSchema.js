import * as v from "valibot";

import { idSchema } from "./fields";

export const settingsSchema = v.object({
    autostart: v.boolean(),
    keepAwake: v.boolean(),
    // use24h and units follow the device while null.
    use24h: v.nullable(v.boolean()),
    units: v.nullable(v.picklist(["metric", "imperial"])),
    clockColor: v.pipe(v.string(), v.hexColor()),
    sleepMusicId: idSchema,
    lastLat: v.nullable(v.number()),
    lastLon: v.nullable(v.number()),
    // null when lastLat and lastLon came from the device's location.
    placeName: v.nullable(v.string())
});

export const napSettingsSchema = v.object({
    wakeMode: v.picklist(["lightAndSound", "quiet", "pulsedLight"]),
    soundId: idSchema,
    pulsedLightSoundId: idSchema
});
