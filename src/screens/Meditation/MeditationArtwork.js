import { memo } from "react";
import { StyleSheet, View } from "react-native";

import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { radii } from "@/theme/tokens";

import { SCENES_BY_MEDITATION_ID } from "./meditationScenes";

const SIZE = 68;
const SCENERY_SIZE = { width: 220, height: 340 };

/** Scales down the top of a large scenery, because ridges flatten in a small frame. */
const MeditationArtwork = ({ meditationId }) => {
    const { palette, hasMoon } = SCENES_BY_MEDITATION_ID[meditationId];

    return (
        <View style={styles.frame}>
            <View style={styles.scenery}>
                <SceneryBackground
                    palette={palette}
                    horizon={0.36}
                    sunDiameter={64}
                    moon={hasMoon && { x: 0.68, y: 0.18 }}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { width: SIZE, height: SIZE, overflow: "hidden", borderRadius: radii.field },
    scenery: {
        ...SCENERY_SIZE,
        transformOrigin: "top left",
        transform: [{ scale: SIZE / SCENERY_SIZE.width }]
    }
});

export default memo(MeditationArtwork);
