import * as v from "valibot";

import {
    BREATHING_DURATION_RANGE,
    START_PACE_RANGE,
    TARGET_PACE_RANGE
} from "../breathing";
import { createIntegerSchema } from "./fields";

export const breathingSettingsSchema = v.object({
    startPace: createIntegerSchema(START_PACE_RANGE),
    targetPace: createIntegerSchema(TARGET_PACE_RANGE),
    durationMin: createIntegerSchema(BREATHING_DURATION_RANGE),
    hapticCue: v.boolean()
});
