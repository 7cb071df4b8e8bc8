import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch } from "react-redux";

import { describeImportError } from "@/domain/sounds/userSounds";
import { importOwnSound } from "@/state/thunks/soundThunks";

import Banner from "../Banner";
import UserSoundsTab from "./UserSoundsTab";

const OwnFilesTab = ({ onAdded, ...tabProps }) => {
    const dispatch = useDispatch();
    const [{ isPending, importedSound, error }, setImportState] = useState({});
    const handleImported = useEffectEvent(onAdded);

    const importFile = async () => {
        setImportState({ isPending: true });
        try {
            setImportState({ importedSound: await dispatch(importOwnSound()) });
        } catch (importError) {
            setImportState({ error: importError });
        }
    };

    // An effect, so that an import which outlives the tab does not change the selection.
    useEffect(() => {
        if (importedSound) handleImported(importedSound.id);
    }, [importedSound]);

    return (
        <UserSoundsTab
            kind="userFile"
            banner={
                error && (
                    <Banner
                        title="File not added"
                        message={describeImportError(error.code)}
                    />
                )
            }
            note="These are copies. Your original files stay as they are."
            isAdding={isPending}
            onAdd={importFile}
            {...tabProps}
        />
    );
};

export default OwnFilesTab;
