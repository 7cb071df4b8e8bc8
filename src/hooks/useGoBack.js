import { useRouter } from "expo-router";

/** Returns a function that leaves the screen; a screen opened by a link leads to Home. */
export const useGoBack = () => {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace("/"));
};
