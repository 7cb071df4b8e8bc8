import { StyleSheet } from "react-native";

import { useBackButton } from "@/hooks/useBackButton";

import FadeInView from "./FadeInView";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

/** A full screen for another Screen's `overlay`, so that the form below keeps its draft. */
const OverlayScreen = ({ title, headerAction, onClose, children, ...screenProps }) => {
    useBackButton(onClose);

    return (
        <FadeInView
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
        >
            <Screen {...screenProps}>
                <ScreenHeader title={title} onBack={onClose}>
                    {headerAction}
                </ScreenHeader>
                {children}
            </Screen>
        </FadeInView>
    );
};

export default OverlayScreen;
