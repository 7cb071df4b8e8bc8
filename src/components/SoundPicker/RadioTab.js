import { FALLBACK_SOUND_NAME } from "@/domain/sounds/fallbackText";
import { useServices } from "@/hooks/useServices";

import UserSoundsTab from "./UserSoundsTab";

const NOTES = {
    wake: `If the station doesn’t play, ${FALLBACK_SOUND_NAME} wakes you instead.`,
    sleep: "Radio needs an internet connection while it plays."
};

const RadioTab = ({ purpose, onEdit, ...tabProps }) => {
    const { ids } = useServices();

    return (
        <UserSoundsTab
            kind="radio"
            note={NOTES[purpose]}
            onAdd={() =>
                onEdit({ id: ids.createId(), kind: "radio", name: "", streamUrl: "" })
            }
            onEdit={onEdit}
            {...tabProps}
        />
    );
};

export default RadioTab;
