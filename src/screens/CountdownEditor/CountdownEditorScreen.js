import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";

import { selectCountdowns } from "@/state/reducers/countdownsReducer";

import NotFoundScreen from "../Error/NotFoundScreen";
import CountdownEditor from "./CountdownEditor";

/** The route's `id` is a countdown's id or "new". */
const CountdownEditorScreen = () => {
    const { id } = useLocalSearchParams();
    const countdowns = useSelector(selectCountdowns);
    // Read once, so that the editor stays visible while it fades out after a delete.
    const [savedCountdown] = useState(() =>
        countdowns.find((countdown) => countdown.id === id)
    );

    if (!savedCountdown && id !== "new") return <NotFoundScreen />;
    return <CountdownEditor savedCountdown={savedCountdown} />;
};

export default CountdownEditorScreen;
