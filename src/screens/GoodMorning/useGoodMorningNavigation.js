import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import {
    goodMorningOpened,
    selectIsGoodMorningPending
} from "@/state/reducers/goodMorningReducer";
import { selectIsRingActive } from "@/state/selectors/ringSelectors";

const selectShouldOpen = (state) =>
    selectIsGoodMorningPending(state) &&
    selectIsAppActive(state) &&
    !selectIsRingActive(state);

/** Opens the good-morning screen above the current route, once for each request. */
export const useGoodMorningNavigation = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const shouldOpen = useSelector(selectShouldOpen);

    useEffect(() => {
        if (!shouldOpen) return;

        dispatch(goodMorningOpened());
        router.navigate("/good-morning");
    }, [dispatch, router, shouldOpen]);
};
