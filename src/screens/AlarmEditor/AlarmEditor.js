import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { validateDraft } from "@/domain/edits/alarmDraft";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { usePermissionPrimer } from "@/hooks/usePermissionPrimer";
import { toastShown } from "@/state/reducers/toastReducer";
import { selectAlarm } from "@/state/selectors/alarmSelectors";
import { deleteAlarm, saveAlarm } from "@/state/thunks/alarmThunks";

import AlarmForm from "./AlarmForm";
import { EDITOR_OVERLAYS } from "./editorOverlays";
import { useAlarmDraft } from "./useAlarmDraft";

const AlarmEditor = ({ initialAlarm, isNew }) => {
    const dispatch = useDispatch();
    const storedAlarm = useSelector((state) => selectAlarm(state, initialAlarm.id));
    const draft = useAlarmDraft(initialAlarm);
    const { discardSheet, leaveWithoutPrompt } = useDiscardGuard(draft.hasChanges);
    const { runAfterPrimer, primerSheet } = usePermissionPrimer();
    const [overlayName, setOverlayName] = useState(null);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { output: validAlarm, errors = {} } = validateDraft(draft);
    const Overlay = EDITOR_OVERLAYS[overlayName];

    const openOverlay = (name) => {
        Keyboard.dismiss();
        setOverlayName(name);
    };

    const handleSave = () => {
        Keyboard.dismiss();
        setIsSubmitted(true);
        if (!validAlarm) {
            // The field with the error may be scrolled out of view.
            dispatch(toastShown({ message: Object.values(errors)[0] }));
            return;
        }
        runAfterPrimer(async () => {
            await dispatch(
                saveAlarm({ alarm: validAlarm, adjustPlan: draft.adjustPlan })
            );
            leaveWithoutPrompt();
        });
    };

    const handleDelete = () => {
        dispatch(deleteAlarm(storedAlarm));
        leaveWithoutPrompt();
    };

    return (
        <Screen
            overlay={
                discardSheet ??
                primerSheet ??
                (Overlay && (
                    <Overlay draft={draft} onClose={() => setOverlayName(null)} />
                ))
            }
        >
            <ScreenHeader isModal title={isNew ? "New alarm" : "Edit alarm"}>
                <Button isSmall label="Save" onPress={handleSave} />
            </ScreenHeader>
            <AlarmForm
                draft={draft}
                errors={isSubmitted ? errors : {}}
                onOpen={openOverlay}
            >
                {storedAlarm && (
                    <Button
                        isSmall
                        variant="danger"
                        icon={Trash}
                        label="Delete alarm"
                        onPress={handleDelete}
                    />
                )}
            </AlarmForm>
        </Screen>
    );
};

export default AlarmEditor;
