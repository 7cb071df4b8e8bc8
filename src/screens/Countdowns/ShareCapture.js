import { useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import CountdownCard from "@/components/Countdown/CountdownCard";
import { IMAGE_SIZE } from "@/domain/countdowns/cardLayout";
import { useServices } from "@/hooks/useServices";
import { toastShown } from "@/state/reducers/toastReducer";
import { colors } from "@/theme/tokens";

const FAILURE_MESSAGE = "Couldn’t share this countdown. Please try again.";

/**
 * Renders `countdown` under an opaque view and shares it once its design is displayed. The card
 * is laid out at IMAGE_SIZE, because Android would otherwise scale up a smaller bitmap.
 */
const ShareCapture = ({ countdown, onFinish }) => {
    const dispatch = useDispatch();
    const { sharing } = useServices();
    const viewRef = useRef(null);
    const hasStartedRef = useRef(false);

    const handleFailure = () => {
        dispatch(toastShown({ message: FAILURE_MESSAGE }));
        onFinish();
    };

    const handleDisplay = async () => {
        // expo-image repeats onDisplay when it reloads the image.
        if (hasStartedRef.current) return;
        hasStartedRef.current = true;

        try {
            const uri = await sharing.captureView(viewRef.current, IMAGE_SIZE);
            await sharing.shareImage(uri);
            onFinish();
        } catch {
            handleFailure();
        }
    };

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
            <View
                ref={viewRef}
                testID="share-capture"
                collapsable={false}
                style={styles.capturedView}
            >
                <CountdownCard
                    countdown={countdown}
                    width={IMAGE_SIZE.width / PixelRatio.get()}
                    isRounded={false}
                    imageProps={{ onDisplay: handleDisplay, onError: handleFailure }}
                />
            </View>
            <View style={[StyleSheet.absoluteFill, styles.cover]} />
        </View>
    );
};

const styles = StyleSheet.create({
    container: { overflow: "hidden", pointerEvents: "none" },
    capturedView: { position: "absolute" },
    cover: { backgroundColor: colors.background }
});

export default ShareCapture;
