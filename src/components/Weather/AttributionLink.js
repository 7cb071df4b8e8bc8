import { StyleSheet } from "react-native";

import { useOpenUrl } from "@/hooks/useOpenUrl";
import { colors, sizes } from "@/theme/tokens";

import AppText from "../AppText";
import Touchable from "../Touchable";

const PROVIDER_URL = "https://open-meteo.com/";

/** The provider's licence requires this link next to each display of its data. */
const AttributionLink = ({ isShort = false }) => {
    const openUrl = useOpenUrl();

    return (
        <Touchable role="link" onPress={() => openUrl(PROVIDER_URL)} style={styles.link}>
            <AppText
                variant="caption"
                color={isShort ? colors.text : colors.textSecondary}
                style={[styles.text, isShort && styles.shortText]}
            >
                {isShort ? "Open-Meteo" : "Weather data by Open-Meteo.com"}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    link: { justifyContent: "center", maxWidth: "100%", minHeight: sizes.touchTarget },
    text: { fontSize: 13, textDecorationLine: "underline" },
    shortText: { fontSize: 11 }
});

export default AttributionLink;
