import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { mixRgb } from "@/theme/colorMath";

import { RIDGE_PATHS, RIDGE_VIEW_BOX } from "./ridgePaths";

const MAX_HAZE = 0.34;

const Ridges = ({ palette, horizon }) => {
    const idPrefix = useId();
    const [farColor, nearColor] = palette.ridges;

    const renderGradient = (_, index) => {
        const nearness = index / (RIDGE_PATHS.length - 1);
        const crestColor = mixRgb(farColor, nearColor, nearness);
        return (
            <LinearGradient
                key={index}
                id={`${idPrefix}${index}`}
                x1="0"
                y1="0"
                x2="0"
                y2="1"
            >
                <Stop offset="0.04" stopColor={crestColor} />
                <Stop
                    offset="0.36"
                    stopColor={mixRgb(
                        crestColor,
                        palette.sky[2],
                        MAX_HAZE * (1 - nearness)
                    )}
                />
            </LinearGradient>
        );
    };

    return (
        <View style={[styles.ridges, { top: `${horizon * 100}%` }]}>
            <View style={styles.range}>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`0 0 ${RIDGE_VIEW_BOX.width} ${RIDGE_VIEW_BOX.height}`}
                    preserveAspectRatio="none"
                >
                    <Defs>{RIDGE_PATHS.map(renderGradient)}</Defs>
                    {RIDGE_PATHS.map((path, index) => (
                        <Path key={index} d={path} fill={`url(#${idPrefix}${index})`} />
                    ))}
                </Svg>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    ridges: { position: "absolute", left: 0, right: 0, bottom: -1, alignItems: "center" },
    // minWidth crops the range on a narrow screen instead of steepening its peaks.
    range: { width: "100%", minWidth: 760, height: "100%" }
});

export default memo(Ridges);
