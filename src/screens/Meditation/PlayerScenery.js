import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";

import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { useLayout } from "@/hooks/useLayout";
import { applyAlpha } from "@/theme/colorMath";

import { SCENES_BY_MEDITATION_ID } from "./meditationScenes";

const PORTRAIT_LAYOUT = { horizon: 0.5, sunX: 0.5, moon: { x: 0.76, y: 0.42 } };
const LANDSCAPE_LAYOUT = { horizon: 0.72, sunX: 0.28, moon: { x: 0.16, y: 0.6 } };

/** The scenery of a meditation, darkened below the horizon for the controls. */
const PlayerScenery = ({ meditationId }) => {
    const { height, isLandscape } = useLayout();
    const { palette, hasMoon } = SCENES_BY_MEDITATION_ID[meditationId];
    const { horizon, sunX, moon } = isLandscape ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;
    const [, nearRidgeColor] = palette.ridges;

    return (
        <>
            <SceneryBackground
                palette={palette}
                horizon={horizon}
                sunX={sunX}
                sunDiameter={height * 0.11}
                moon={hasMoon && moon}
            />
            <LinearGradient
                colors={[applyAlpha(nearRidgeColor, 0), nearRidgeColor]}
                locations={[horizon, 1]}
                style={[StyleSheet.absoluteFill, styles.scrim]}
            />
        </>
    );
};

const styles = StyleSheet.create({ scrim: { pointerEvents: "none" } });

export default memo(PlayerScenery);
