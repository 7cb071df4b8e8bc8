import Plus from "lucide-react-native/icons/plus";
import { useDispatch, useSelector } from "react-redux";

import { MAX_SOUNDS_PER_KIND } from "@/domain/sounds/soundLimits";
import { toastShown } from "@/state/reducers/toastReducer";
import { selectSoundsOfKind } from "@/state/selectors/soundSelectors";

import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import EmptyState from "../EmptyState";
import ScrollContent from "../ScrollContent";
import UserSoundRow from "./UserSoundRow";
import { USER_SOUND_KINDS } from "./userSoundKinds";

/** Lists the own files or the stations, as `kind` says. `banner` leads and `note` trails. */
const UserSoundsTab = ({
    kind,
    banner,
    note,
    isAdding,
    selectedSoundId,
    onAdd,
    onEdit,
    onSelect
}) => {
    const dispatch = useDispatch();
    const sounds = useSelector((state) => selectSoundsOfKind(state, kind));
    const { icon, emptyTitle, emptyMessage, addLabel, limitMessage } =
        USER_SOUND_KINDS[kind];

    const addAction = {
        label: isAdding ? "Adding…" : addLabel,
        icon: Plus,
        disabled: isAdding,
        onPress: () =>
            sounds.length < MAX_SOUNDS_PER_KIND
                ? onAdd()
                : dispatch(toastShown({ message: limitMessage }))
    };

    if (sounds.length === 0) {
        return (
            <ScrollContent>
                {banner}
                <EmptyState
                    icon={icon}
                    title={emptyTitle}
                    message={emptyMessage}
                    action={addAction}
                />
            </ScrollContent>
        );
    }

    return (
        <ScrollContent>
            {banner}
            <Button isSmall variant="secondary" {...addAction} />
            <Card>
                {sounds.map((sound) => (
                    <UserSoundRow
                        key={sound.id}
                        sound={sound}
                        isSelected={sound.id === selectedSoundId}
                        onSelect={onSelect}
                        onEdit={onEdit}
                    />
                ))}
            </Card>
            <AppText variant="caption" align="center">
                {note}
            </AppText>
        </ScrollContent>
    );
};

export default UserSoundsTab;
