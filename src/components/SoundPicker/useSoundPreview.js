import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { getSleepGain } from "@/domain/sounds/builtinSounds";
import { previewStarted } from "@/state/actions";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import { selectIsRingActive } from "@/state/selectors/ringSelectors";
import { playSoundPreview } from "@/state/thunks/playSoundPreview";

const IDLE_STATE = { status: "idle" };

const selectCanPreview = (state) =>
    selectIsAppActive(state) && !selectIsRingActive(state);

/**
 * Plays one sound at a time. `status` is "idle", "connecting", "playing" or, with an
 * `errorCode`, "failed". Unmounting, leaving the foreground or a ring stops the sound.
 */
export const useSoundPreview = ({ purpose, previewVolume }) => {
    const dispatch = useDispatch();
    const canPreview = useSelector(selectCanPreview);
    const [previewState, setPreviewState] = useState(IDLE_STATE);
    const stopPlayerRef = useRef(null);

    const stopPreview = useCallback(() => {
        stopPlayerRef.current?.();
        setPreviewState(IDLE_STATE);
    }, []);

    const startPreview = (sound) => {
        const gain = purpose === "sleep" ? getSleepGain(sound.id) : 1;

        stopPreview();
        dispatch(previewStarted());
        setPreviewState({ status: sound.kind === "radio" ? "connecting" : "playing" });
        stopPlayerRef.current = dispatch(
            playSoundPreview({
                sound,
                purpose,
                volume: previewVolume * gain,
                onStatus: setPreviewState
            })
        );
    };

    useEffect(() => stopPreview, [canPreview, stopPreview]);

    return {
        ...previewState,
        isRunning: ["connecting", "playing"].includes(previewState.status),
        startPreview,
        stopPreview
    };
};
