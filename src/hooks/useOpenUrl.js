import { useDispatch } from "react-redux";

import { toastShown } from "@/state/reducers/toastReducer";

import { useServices } from "./useServices";

/** Returns a function that opens `url` in the browser, or shows a toast if that fails. */
export const useOpenUrl = () => {
    const dispatch = useDispatch();
    const { browser } = useServices();

    return (url) =>
        browser
            .openUrl(url)
            .catch(() => dispatch(toastShown({ message: "Couldn’t open the browser" })));
};
