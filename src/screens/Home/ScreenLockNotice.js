import Lock from "lucide-react-native/icons/lock";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Banner";
import { selectSettings, settingsChanged } from "@/state/reducers/settingsReducer";

const ScreenLockNotice = () => {
    const dispatch = useDispatch();
    const { keepAwake } = useSelector(selectSettings);

    const remedyProps = keepAwake
        ? { message: "Plug in to wake with the sunrise. A locked iPhone only chimes." }
        : {
              message: "The sunrise needs it on while charging.",
              action: {
                  label: "Keep on",
                  onPress: () => dispatch(settingsChanged({ keepAwake: true }))
              }
          };

    return (
        <Banner tone="notice" icon={Lock} title="The screen will lock" {...remedyProps} />
    );
};

export default ScreenLockNotice;
