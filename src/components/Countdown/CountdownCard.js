import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { CARD_SIZE, getCardHeight } from "@/domain/countdowns/cardLayout";
import { findDesign } from "@/domain/countdowns/designs";
import { colors, radii } from "@/theme/tokens";

import CountdownText from "./CountdownText";

const CountdownCard = ({ countdown, width, isRounded = true, imageProps }) => {
    const { source, textColor } = findDesign(countdown.designId);
    const size = { width, height: getCardHeight(width) };

    return (
        <View style={[styles.card, isRounded && styles.rounded, size]}>
            <Image
                source={source}
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
                {...imageProps}
            />
            <CountdownText
                countdown={countdown}
                color={textColor}
                scale={width / CARD_SIZE.width}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    card: { overflow: "hidden", pointerEvents: "none", backgroundColor: colors.surface },
    rounded: { borderRadius: radii.card }
});

export default CountdownCard;
