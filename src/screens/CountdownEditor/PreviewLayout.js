import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import CountdownCard from "@/components/Countdown/CountdownCard";
import ScrollContent from "@/components/ScrollContent";
import Touchable from "@/components/Touchable";
import { getCardHeight } from "@/domain/countdowns/cardLayout";
import { useCountdownText } from "@/hooks/useCountdownText";
import { useLayout } from "@/hooks/useLayout";
import { sizes, spacing } from "@/theme/tokens";

/** Shows the preview above the fields in `children`, or beside them in landscape. */
const PreviewLayout = ({ ref, countdown, onPreviewPress, children }) => {
    const { width, height, isLandscape } = useLayout();
    const { remaining } = useCountdownText(countdown);
    const scrollViewRef = useRef(null);
    const previewWidth = isLandscape
        ? Math.min(width * 0.42, height * 0.9)
        : Math.min(width, sizes.contentWidth) - 2 * spacing.screen;

    const scrollToFields = () =>
        scrollViewRef.current.scrollTo({
            y: isLandscape ? 0 : getCardHeight(previewWidth)
        });
    useImperativeHandle(ref, () => ({
        scrollToFields,
        scrollToEnd: () => scrollViewRef.current.scrollToEnd()
    }));

    // Below the preview, the title field would be under the keyboard.
    const handleKeyboardShow = useEffectEvent(scrollToFields);
    useEffect(() => {
        const subscription = Keyboard.addListener("keyboardDidShow", () =>
            handleKeyboardShow()
        );
        return () => subscription.remove();
    }, []);

    const preview = (
        <Touchable
            aria-label={`Preview, ${remaining}`}
            accessibilityHint="Opens the designs"
            onPress={onPreviewPress}
        >
            <CountdownCard countdown={countdown} width={previewWidth} />
        </Touchable>
    );

    return (
        <View style={styles.columns}>
            {isLandscape && <View style={styles.previewColumn}>{preview}</View>}
            <View style={styles.fieldColumn}>
                <ScrollContent ref={scrollViewRef}>
                    {!isLandscape && preview}
                    {children}
                </ScrollContent>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: "row" },
    previewColumn: { paddingLeft: spacing.screen },
    fieldColumn: { flex: 1 }
});

export default PreviewLayout;
