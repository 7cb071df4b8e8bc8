import { isRinging } from "@/domain/ring/ringActions";
import { getRingOutput } from "@/domain/ring/ringOutput";
import { SECOND_MS } from "@/utils/time";

import { createRingSound } from "../audio/createRingSound";
import { brightnessRequested } from "../reducers/brightnessReducer";
import {
    appStateChanged,
    ringConfirmed,
    selectIsAppActive,
    selectIsServiceRunning,
    selectRingConfirmedAt
} from "../reducers/deviceReducer";
import { ringSoundFailed } from "../reducers/scheduleReducer";
import { selectActiveRings } from "../selectors/ringSelectors";
import { resolveSoundSource } from "../thunks/resolveSoundSource";
import { createChangePredicate } from "./createChangePredicate";

const OUTPUT_INTERVAL_MS = 500;
const CONFIRMATION_INTERVAL_MS = 10 * SECOND_MS;

// Without either, the OS may freeze the process, and its own notification rings instead.
const selectCanOutput = (state) =>
    selectIsAppActive(state) || selectIsServiceRunning(state);

/** Drives sound, vibration and brightness while a ring is active, with or without a screen. */
export const registerRingListener = (
    startListening,
    { alarmAudio, clock, vibration }
) => {
    let timeoutId;
    let ringSound = null;
    let ringSoundKey = null;
    let wasVibrating = false;

    const updateSound = (sound, dispatch) => {
        const soundKey = sound && `${sound.ringEventId}/${sound.soundId}`;
        if (soundKey === ringSoundKey) {
            ringSound?.updatePlayback(sound.volume);
            return;
        }

        ringSound?.release();
        ringSoundKey = soundKey;
        ringSound =
            sound &&
            createRingSound({
                alarmAudio,
                clock,
                volume: sound.volume,
                resolveSource: () => dispatch(resolveSoundSource(sound.soundId)),
                onFallback: (fallbackReason) =>
                    dispatch(
                        ringSoundFailed({
                            ringEventId: sound.ringEventId,
                            fallbackReason
                        })
                    )
            });
    };

    const updateVibration = (isVibrating) => {
        if (isVibrating === wasVibrating) return;

        wasVibrating = isVibrating;
        if (isVibrating) vibration.startPattern();
        else vibration.stopPattern();
    };

    // A soundless ring is never confirmed: Android can drop the app's vibration unnoticed,
    // whereas the backup vibrates with alarm usage.
    const needsConfirmation = (state, now) => {
        const confirmationAgeMs = Math.abs(now - (selectRingConfirmedAt(state) ?? 0));
        return ringSound?.isAdvancing() && confirmationAgeMs >= CONFIRMATION_INTERVAL_MS;
    };

    const updateOutput = ({ dispatch, getState }) => {
        const state = getState();
        const now = clock.getNow();
        const rings = selectCanOutput(state) ? selectActiveRings(state) : [];
        const output = getRingOutput(rings, now);

        clearTimeout(timeoutId);
        if (rings.length > 0)
            timeoutId = setTimeout(
                () => updateOutput({ dispatch, getState }),
                OUTPUT_INTERVAL_MS
            );

        updateVibration(output.isVibrating);
        dispatch(brightnessRequested({ owner: "ring", level: output.brightness }));
        updateSound(output.sound, dispatch);
        if (rings.some(isRinging) && needsConfirmation(state, now))
            dispatch(ringConfirmed());
    };

    startListening({
        predicate: createChangePredicate(
            selectActiveRings,
            selectIsAppActive,
            selectIsServiceRunning
        ),
        effect: (action, listenerApi) => {
            // Android cancels a vibration when the screen turns off, so the pattern restarts.
            if (appStateChanged.match(action)) updateVibration(false);
            updateOutput(listenerApi);
        }
    });
};
