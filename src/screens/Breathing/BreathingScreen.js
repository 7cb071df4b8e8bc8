import { useRouter } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { limitTargetPace } from "@/domain/breathing";
import { useMustStayInForeground } from "@/hooks/useMustStayInForeground";
import { useServices } from "@/hooks/useServices";
import { selectBreathingSettings } from "@/state/reducers/breathingSettingsReducer";
import { sleepAidFinished } from "@/state/reducers/nightClockReducer";

import BreathingFinished from "./BreathingFinished";
import BreathingRunning from "./BreathingRunning";
import BreathingSetup from "./BreathingSetup";

const BreathingScreen = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const { clock } = useServices();
    const settings = limitTargetPace(useSelector(selectBreathingSettings));
    const mustStayInForeground = useMustStayInForeground();
    const [exercise, setExercise] = useState(null);

    const startExercise = () =>
        setExercise({ settings, startedAt: clock.getNow(), isFinished: false });

    const finishExercise = () => {
        setExercise({ ...exercise, isFinished: true });
        if (!mustStayInForeground) return;

        dispatch(sleepAidFinished());
        router.dismissTo("/");
    };

    if (!exercise) return <BreathingSetup settings={settings} onStart={startExercise} />;
    if (exercise.isFinished)
        return (
            <BreathingFinished settings={settings} onRestart={() => setExercise(null)} />
        );
    return (
        <BreathingRunning
            exercise={exercise}
            onStop={() => setExercise(null)}
            onFinish={finishExercise}
        />
    );
};

export default BreathingScreen;
