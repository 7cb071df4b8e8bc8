import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { brightnessRequested } from "@/state/reducers/brightnessReducer";

/** Requests `level` (0..1, or null for none) until unmount. `owner` is one of BRIGHTNESS_OWNERS. */
export const useBrightness = (owner, level) => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(brightnessRequested({ owner, level }));
    }, [dispatch, owner, level]);

    useEffect(
        () => () => {
            dispatch(brightnessRequested({ owner, level: null }));
        },
        [dispatch, owner]
    );
};
