import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import DiscardSheet from "@/components/DiscardSheet";

import { useGoBack } from "./useGoBack";

/**
 * Asks before the route is left while `hasChanges`. Pass `discardSheet` to Screen's
 * `overlay`, and call `leaveWithoutPrompt()` after a save or delete.
 */
export const useDiscardGuard = (hasChanges) => {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const isLeavingRef = useRef(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasChanges, ({ data: { action } }) => {
        if (isLeavingRef.current) {
            navigation.dispatch(action);
            return;
        }
        Keyboard.dismiss();
        setBlockedAction(action);
    });

    const leaveWithoutPrompt = () => {
        // A double tap must not also leave the route below.
        if (isLeavingRef.current) return;

        isLeavingRef.current = true;
        goBack();
    };

    const discardSheet = blockedAction && (
        <DiscardSheet
            onDiscard={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
    return { discardSheet, leaveWithoutPrompt };
};
