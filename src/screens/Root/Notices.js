import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Banner";
import { damageAcknowledged, selectStorage } from "@/state/reducers/storageReducer";
import { selectToast } from "@/state/reducers/toastReducer";
import { saveState } from "@/state/thunks/commitChanges";
import { sizes, spacing } from "@/theme/tokens";

import Toast from "./Toast";

/** The toast and the storage problems, which show on every route. */
const Notices = () => {
    const dispatch = useDispatch();
    const { bottom } = useSafeAreaInsets();
    const toast = useSelector(selectToast);
    const { damagedCollections, hasWriteFailed } = useSelector(selectStorage);
    const columnStyle = [styles.column, { paddingBottom: bottom + spacing.md }];

    return (
        <>
            {(hasWriteFailed || damagedCollections.length > 0) && (
                <View style={columnStyle}>
                    {hasWriteFailed ? (
                        <Banner
                            title="Changes aren’t saved"
                            message="Free some space on your phone."
                            action={{
                                label: "Retry",
                                onPress: () => dispatch(saveState())
                            }}
                        />
                    ) : (
                        <Banner
                            title="Some saved data was damaged"
                            message="Please check your alarms and settings."
                            action={{
                                label: "OK",
                                onPress: () => dispatch(damageAcknowledged())
                            }}
                        />
                    )}
                </View>
            )}
            {toast && (
                <View style={[columnStyle, styles.floating]}>
                    <Toast toast={toast} />
                </View>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    column: {
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.contentWidth,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.screen
    },
    floating: { position: "absolute", bottom: 0, pointerEvents: "box-none" }
});

export default Notices;
