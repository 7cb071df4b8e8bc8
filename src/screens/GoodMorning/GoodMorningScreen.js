import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import HeroLayout from "@/components/HeroLayout";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import { getLocalHour } from "@/domain/calendar";
import { getDayPeriod } from "@/domain/dayPeriod";
import { useGoBack } from "@/hooks/useGoBack";
import { useLayout } from "@/hooks/useLayout";
import { selectNow, selectTimeZone } from "@/state/reducers/clockReducer";
import { selectIsGoodMorningExpired } from "@/state/reducers/goodMorningReducer";
import { PALETTES } from "@/theme/palettes";

import Greeting from "./Greeting";
import MindfulnessButton from "./MindfulnessButton";
import WeatherSummary from "./WeatherSummary";

// Darker than the standard morning sky, so that the clock has a contrast of 3:1.
const DAYLIGHT_PALETTE = { ...PALETTES.morning, sky: ["#234a78", "#5680a8", "#ffd9a8"] };

const selectDayPeriod = (state) =>
    getDayPeriod(getLocalHour(selectNow(state), selectTimeZone(state)));

const GoodMorningScreen = () => {
    const goBack = useGoBack();
    const isFocused = useIsFocused();
    const { isLandscape, isCompact } = useLayout();
    const dayPeriod = useSelector(selectDayPeriod);
    const isExpired = useSelector(selectIsGoodMorningExpired);
    const closeScreen = useEffectEvent(goBack);

    // After a dismissal on the lock screen, this route can stay open unseen for hours.
    useEffect(() => {
        if (isExpired && isFocused) closeScreen();
    }, [isExpired, isFocused]);

    if (isExpired) return null;

    return (
        <Screen
            background={
                <SceneryBackground
                    palette={dayPeriod === "evening" ? PALETTES.dusk : DAYLIGHT_PALETTE}
                    horizon={isLandscape ? 0.7 : 0.5}
                    sunX={isLandscape ? 0.27 : 0.5}
                    sunDiameter={isCompact ? 68 : 96}
                />
            }
        >
            <HeroLayout hero={<Greeting dayPeriod={dayPeriod} />}>
                <WeatherSummary />
                <MindfulnessButton />
                <Button label="Done" onPress={goBack} />
            </HeroLayout>
        </Screen>
    );
};

export default GoodMorningScreen;
