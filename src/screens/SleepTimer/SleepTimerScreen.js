import { useState } from "react";
import { useSelector } from "react-redux";

import {
    selectActivePlaybackKind,
    selectPlayback
} from "@/state/reducers/playbackReducer";

import SleepTimerReady from "./SleepTimerReady";
import SleepTimerRunning from "./SleepTimerRunning";

const SleepTimerScreen = () => {
    const playback = useSelector(selectPlayback);
    const isRunning = useSelector(selectActivePlaybackKind) === "timer";
    const [playbackOnMount] = useState(playback);
    // A timer that finishes here stays dark until the night clock replaces this screen.
    const isHandingOver =
        playback.kind === "timer" &&
        playback.status === "finished" &&
        playback !== playbackOnMount;

    return isRunning || isHandingOver ? <SleepTimerRunning /> : <SleepTimerReady />;
};

export default SleepTimerScreen;
