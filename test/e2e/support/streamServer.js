import { once } from "node:events";
import { createServer } from "node:http";

import { test as appTest } from "./appPage";

// A silent MPEG-1 Layer III frame: 320 kbit/s, 48 kHz, mono.
const FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0xe4, 0xc4])], 960);
// A frame lasts 24 ms. Sending faster absorbs timer drift.
const FRAME_INTERVAL_MS = 20;
const INITIAL_FRAME_COUNT = 125;

/**
 * Serves an endless MP3 stream in real time at /live, a PLS playlist of it at /listen.pls
 * and a web page at /; /reset closes the connection without a response.
 * While `isStalled`, connections stay open and receive no audio.
 */
const startStreamServer = async () => {
    const sendStream = (response) => {
        const sendFrames = (frameCount) => {
            if (!streamServer.isStalled)
                response.write(Buffer.alloc(FRAME.length * frameCount, FRAME));
        };
        const intervalId = setInterval(() => sendFrames(1), FRAME_INTERVAL_MS);

        response.on("close", () => clearInterval(intervalId));
        response.writeHead(200, { "content-type": "audio/mpeg" }).flushHeaders();
        sendFrames(INITIAL_FRAME_COUNT);
    };

    const server = createServer(({ url }, response) => {
        response.setHeader("access-control-allow-origin", "*");

        if (url === "/live") sendStream(response);
        else if (url === "/listen.pls")
            response.end(`\uFEFF[playlist]\r\nFile1=${streamServer.origin}/live\r\n`);
        else if (url === "/")
            response
                .writeHead(200, { "content-type": "text/html" })
                .end("<h1>Radio</h1>");
        else if (url === "/reset") response.destroy();
        else response.writeHead(404).end();
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    const streamServer = {
        origin: `http://127.0.0.1:${server.address().port}`,
        isStalled: false,
        close: () => {
            server.close();
            server.closeAllConnections();
        }
    };
    return streamServer;
};

/** Adds the fixture `streamServer`. */
export const test = appTest.extend({
    streamServer: async ({ page }, runTest) => {
        const streamServer = await startStreamServer();
        await runTest(streamServer);
        await page.close();
        streamServer.close();
    }
});
