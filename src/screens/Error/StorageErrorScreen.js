import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useDispatch } from "react-redux";

import { loadStorage } from "@/state/thunks/lifecycleThunks";

import MessageScreen from "./MessageScreen";

const TEXTS = {
    unreadable: {
        title: "Can’t open your alarms",
        message:
            "Nothing was changed, and the next alarms still ring as notifications. If this keeps happening, restart your phone."
    },
    newerFormat: {
        title: "Update Slowdawn",
        message:
            "Your alarms were saved by a newer version. Nothing was changed; update the app to open them."
    }
};

const StorageErrorScreen = ({ status }) => {
    const dispatch = useDispatch();

    return (
        <MessageScreen
            icon={CloudAlert}
            {...TEXTS[status]}
            action={{ label: "Try again", onPress: () => dispatch(loadStorage()) }}
        />
    );
};

export default StorageErrorScreen;
