import { useEffect, useRef } from "react";
import { useDispatch, useStore } from "react-redux";

import { getRingOutput } from "@/domain/ring/ringOutput";
import { describeFallbackReason } from "@/domain/sounds/fallbackText";
import { useBrightness } from "@/hooks/useBrightness";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useServices } from "@/hooks/useServices";
import { previewStarted } from "@/state/actions";
import { createRingSound } from "@/state/audio/createRingSound";
import { toastShown } from "@/state/reducers/toastReducer";
import { selectActiveRings } from "@/state/selectors/ringSelectors";
import { resolveSoundSource } from "@/state/thunks/resolveSoundSource";

/** Applies a result of getRingOutput to the phone until unmount. Pass a new one each second. */
export const usePreviewOutput = ({ sound, brightness, isVibrating }) => {
    const dispatch = useDispatch();
    const store = useStore();
    const { alarmAudio, clock, vibration } = useServices();
    const ringSoundRef = useRef(null);
    const soundId = sound?.soundId;

    useBrightness("preview", brightness);
    useKeepAwake(true);

    useEffect(() => {
        dispatch(previewStarted());
    }, [dispatch]);

    useEffect(() => {
        if (!soundId) return;

        ringSoundRef.current = createRingSound({
            alarmAudio,
            clock,
            volume: 0,
            resolveSource: () => dispatch(resolveSoundSource(soundId)),
            onFallback: (code) =>
                dispatch(toastShown({ message: describeFallbackReason(code) }))
        });
        return ringSoundRef.current.release;
    }, [alarmAudio, clock, dispatch, soundId]);

    useEffect(() => {
        if (sound) ringSoundRef.current.updatePlayback(sound.volume);
    }, [sound]);

    useEffect(() => {
        if (!isVibrating) return;

        vibration.startPattern();
        return () => {
            // The phone has one vibrator, which a real ring may have taken over by now.
            const ringOutput = getRingOutput(
                selectActiveRings(store.getState()),
                clock.getNow()
            );
            if (!ringOutput.isVibrating) vibration.stopPattern();
        };
    }, [clock, isVibrating, store, vibration]);
};
