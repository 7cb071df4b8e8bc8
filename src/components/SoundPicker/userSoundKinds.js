import FileMusic from "lucide-react-native/icons/file-music";
import RadioTower from "lucide-react-native/icons/radio-tower";

import { MAX_SOUNDS_PER_KIND } from "@/domain/sounds/soundLimits";

export const USER_SOUND_KINDS = {
    userFile: {
        icon: FileMusic,
        color: "#5a4788",
        emptyTitle: "No files yet",
        emptyMessage:
            "Use a song or a recording from your phone. Slowdawn keeps its own copy.",
        addLabel: "Add own file",
        editTitle: "Edit file",
        deleteLabel: "Delete file",
        limitMessage: `You can keep ${MAX_SOUNDS_PER_KIND} files. Delete one first.`
    },
    radio: {
        icon: RadioTower,
        color: "#8f4450",
        emptyTitle: "No stations yet",
        emptyMessage:
            "Copy the stream address from your favourite station’s website and add it here.",
        addLabel: "Add station",
        editTitle: "Edit station",
        deleteLabel: "Delete station",
        limitMessage: `You can keep ${MAX_SOUNDS_PER_KIND} stations. Delete one first.`
    }
};
