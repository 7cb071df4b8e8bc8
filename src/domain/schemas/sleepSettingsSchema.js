import * as v from "valibot";

import { MAX_LAYER_COUNT } from "../sleep/mix";
import { TIMER_DURATION_RANGE } from "../sleep/sleepTimer";
import { BUILTIN_SOUNDS } from "../sounds/builtinSounds";
import { createIntegerSchema, createRangeSchema, idSchema } from "./fields";

const volumeSchema = createRangeSchema({ minimum: 0, maximum: 1 });

const layerSchema = v.object({
    soundId: v.picklist(BUILTIN_SOUNDS.map(({ id }) => id)),
    volume: volumeSchema
});

export const sleepSettingsSchema = v.object({
    timerDurationMin: createIntegerSchema(TIMER_DURATION_RANGE),
    timerSoundId: idSchema,
    timerVolume: volumeSchema,
    hasSunset: v.boolean(),
    mixLayers: v.pipe(v.array(layerSchema), v.maxLength(MAX_LAYER_COUNT)),
    hasMixStopTime: v.boolean(),
    mixStopTimeMinutes: createIntegerSchema({ minimum: 0, maximum: 1439 })
});
