import * as v from "valibot";

export const countdownSchema = v.object({});
