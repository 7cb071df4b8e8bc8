import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { toastShown } from "@/state/reducers/toastReducer";
import { colors, sizes } from "@/theme/tokens";

import AppText from "../AppText";
import Touchable from "../Touchable";

const PROVIDER_URL = "https://open-meteo.com/";

/** The provider's licence requires this link next to each display of its data. */
const AttributionLink = ({ isShort = false }) => {
    const dispatch = useDispatch();
    const { browser } = useServices();

    const openProviderSite = () =>
        browser
            .openUrl(PROVIDER_URL)
            .catch(() =>
                dispatch(toastShown({ message: "Couldn’t open open-meteo.com" }))
            );

    return (
        <Touchable role="link" onPress={openProviderSite} style={styles.link}>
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
