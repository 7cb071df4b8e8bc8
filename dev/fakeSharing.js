import { sharing } from "@/services/sharing";

const downloadImage = (uri) =>
    Object.assign(document.createElement("a"), {
        href: uri,
        download: "countdown.png"
    }).click();

/** Replaces only the share sheet: it records each URI, and a browser downloads the image. */
export const createFakeSharing = () => {
    const fakeSharing = {
        sharedUris: [],
        isFailing: false,
        captureView: sharing.captureView,

        shareImage: async (uri) => {
            if (fakeSharing.isFailing) throw new Error("Failed to share the file");
            fakeSharing.sharedUris.push(uri);
            if (globalThis.document) downloadImage(uri);
        }
    };
    return fakeSharing;
};
