import Trash from "lucide-react-native/icons/trash";
import { useDispatch, useSelector } from "react-redux";

import { FALLBACK_SOUND_NAME } from "@/domain/sounds/fallbackText";
import { selectSoundUsage } from "@/state/selectors/soundSelectors";
import { deleteUserSound } from "@/state/thunks/soundThunks";
import { colors } from "@/theme/tokens";

import AppText from "../AppText";
import Button from "../Button";
import { USER_SOUND_KINDS } from "./userSoundKinds";

const DeleteSoundButton = ({ sound, onDeleted }) => {
    const dispatch = useDispatch();
    const usage = useSelector((state) => selectSoundUsage(state, sound.id));

    const deleteSound = () => {
        dispatch(deleteUserSound(sound));
        onDeleted();
    };

    return (
        <>
            <Button
                isSmall
                variant="danger"
                icon={Trash}
                label={USER_SOUND_KINDS[sound.kind].deleteLabel}
                onPress={deleteSound}
            />
            {usage && (
                <AppText variant="caption" align="center" color={colors.textSecondary}>
                    Used by {usage}. If you delete it, {FALLBACK_SOUND_NAME} plays
                    instead.
                </AppText>
            )}
        </>
    );
};

export default DeleteSoundButton;
