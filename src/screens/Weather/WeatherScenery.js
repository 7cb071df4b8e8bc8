import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { CONDITIONS } from "@/components/Weather/conditions";
import { useLayout } from "@/hooks/useLayout";
import { PALETTES } from "@/theme/palettes";

import { getHeroHeight } from "./CurrentWeather";
import PrecipitationLayer from "./PrecipitationLayer";

const HEADER_HEIGHT = 72;
// In portrait the ridges continue this far below the hero, behind the first card.
const RIDGE_OVERLAP = 115;
const RIDGE_HEIGHT = 175;

/** Scenery for `condition`, or neutral scenery without one. */
const WeatherScenery = ({ condition }) => {
    const { height, isLandscape } = useLayout();
    const insets = useSafeAreaInsets();

    if (!condition) return <SceneryBackground palette={PALETTES.night} horizon={0.66} />;

    const portraitHeight =
        insets.top + HEADER_HEIGHT + getHeroHeight(height) + RIDGE_OVERLAP;
    const sceneryHeight = isLandscape ? height : portraitHeight;
    const skyHeight = isLandscape ? height * 0.76 : portraitHeight - RIDGE_HEIGHT;

    return (
        <View style={[styles.scenery, { height: sceneryHeight }]}>
            <SceneryBackground
                palette={CONDITIONS[condition].palette}
                horizon={skyHeight / sceneryHeight}
                sunX={isLandscape ? 0.12 : 0.88}
                sunDiameter={46}
            />
            <PrecipitationLayer condition={condition} height={skyHeight} />
        </View>
    );
};

const styles = StyleSheet.create({
    scenery: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" }
});

export default WeatherScenery;
