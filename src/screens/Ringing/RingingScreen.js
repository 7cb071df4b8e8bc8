import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";

import RingScene from "@/components/RingScene";
import { joinDisplayLabels } from "@/domain/alarm";
import { getPresentedRings, isRinging } from "@/domain/ring/ringActions";
import { getRingOutput } from "@/domain/ring/ringOutput";
import { useBackButton } from "@/hooks/useBackButton";
import { useSecondClock } from "@/hooks/useSecondClock";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectActiveRings } from "@/state/selectors/ringSelectors";
import { formatLongDate, formatTime, formatTimeParts } from "@/utils/format";

import RingControls from "./RingControls";

const RingingScreen = () => {
    const now = useSecondClock();
    const timeFormat = useSelector(selectTimeFormat);
    const activeRings = useSelector(selectActiveRings);
    const rings = getPresentedRings(activeRings);
    const [firstRing] = rings;

    useBackButton();
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    return (
        <RingScene
            output={getRingOutput(activeRings, now)}
            now={now}
            title={joinDisplayLabels(rings.map(({ alarm }) => alarm))}
            timeParts={formatTimeParts(now, timeFormat)}
            subtitle={
                isRinging(firstRing)
                    ? formatLongDate(now, timeFormat)
                    : `Rings at ${formatTime(firstRing.ringEvent.scheduledAt, timeFormat)}`
            }
            renderControls={(ringColors) => (
                <RingControls rings={rings} ringColors={ringColors} />
            )}
        />
    );
};

export default RingingScreen;
