import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import FadeInView from "@/components/FadeInView";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { getLocalHour } from "@/domain/calendar";
import { useLayout } from "@/hooks/useLayout";
import { selectNow, selectTimeZone } from "@/state/reducers/clockReducer";
import { getHomeScene } from "@/theme/homeScenes";
import { colors, durations } from "@/theme/tokens";

import { hasLargeText } from "./hasLargeText";

const PORTRAIT_GEOMETRY = {
    horizon: 0.55,
    sunX: { east: 0.36, west: 0.63 },
    moon: { x: 0.84, y: 0.51 }
};
const LANDSCAPE_GEOMETRY = {
    horizon: 0.68,
    sunX: { east: 0.2, west: 0.8 },
    moon: { x: 0.82, y: 0.46 }
};
// Darkens the ridges behind the translucent controls.
const SCRIM_COLORS = ["rgba(6, 8, 24, 0)", "rgba(6, 8, 24, 0.34)"];
// Large text moves the controls over the bright horizon, so the whole scene is darkened.
const LARGE_TEXT_SCRIM_COLORS = [colors.scrim, colors.scrim];

const selectScene = (state) =>
    getHomeScene(getLocalHour(selectNow(state), selectTimeZone(state)));

/** The scenery of the current hour. A new scene fades in over the previous one. */
const HomeScenery = ({ hasMoon }) => {
    const { width, height, fontScale, isLandscape } = useLayout();
    const { horizon, sunX, moon } = isLandscape ? LANDSCAPE_GEOMETRY : PORTRAIT_GEOMETRY;
    const scene = useSelector(selectScene);
    const [layers, setLayers] = useState({ back: scene, front: scene });
    if (scene !== layers.front) setLayers({ back: layers.front, front: scene });

    const renderScene = ({ name, palette, sunSide }) => (
        <SceneryBackground
            palette={palette}
            horizon={horizon}
            sunX={sunX[sunSide]}
            sunDiameter={Math.min(width, height) * 0.15}
            moon={hasMoon && name === "night" && moon}
        />
    );

    return (
        <>
            {renderScene(layers.back)}
            {layers.front !== layers.back && (
                <FadeInView
                    key={layers.front.name}
                    testID="scenery-fade"
                    needsOffscreenAlphaCompositing
                    duration={durations.scenery}
                    style={StyleSheet.absoluteFill}
                >
                    {renderScene(layers.front)}
                </FadeInView>
            )}
            <LinearGradient
                colors={hasLargeText(fontScale) ? LARGE_TEXT_SCRIM_COLORS : SCRIM_COLORS}
                locations={[horizon + 0.03, horizon + 0.13]}
                style={StyleSheet.absoluteFill}
            />
        </>
    );
};

export default HomeScenery;
