import { SOUND_MISSING, createCodedError } from "@/domain/errors";

import { getSoundSource } from "../audio/soundSources";
import { selectSound } from "../selectors/soundSelectors";

/** Resolves to the player source of `soundId`. Rejects with a `code` that names the reason. */
export const resolveSoundSource =
    (soundId) =>
    async (dispatch, getState, { services }) => {
        const sound = selectSound(getState(), soundId);
        if (!sound)
            throw createCodedError(SOUND_MISSING, `soundId ${soundId} does not exist`);
        return getSoundSource(sound, services);
    };
