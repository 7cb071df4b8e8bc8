// Exports the production entry for both platforms and checks its contents and size.
const assert = require("node:assert/strict");
const { execSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const MAX_BYTECODE_BYTES = 6_500_000;

execSync("npx expo export --platform android --platform ios --source-maps", {
    stdio: ["ignore", "ignore", "inherit"]
});

for (const platform of ["android", "ios"]) {
    const bundleDirectory = path.join("dist/_expo/static/js", platform);
    const bundleName = fs
        .readdirSync(bundleDirectory)
        .find((name) => name.endsWith(".hbc"));
    const bundlePath = path.join(bundleDirectory, bundleName);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
    const { size } = fs.statSync(bundlePath);

    console.log(`${platform}: ${size} bytes of bytecode, ${sources.length} modules`);
    assert.ok(
        sources.includes(`/src/services/notificationGateway.${platform}.js`),
        `The ${platform} bundle lacks its NotificationGateway`
    );
    assert.deepEqual(
        sources.filter((source) => /^\/(dev|test)\//.test(source)),
        []
    );
    assert.ok(
        size < MAX_BYTECODE_BYTES,
        `${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes, received ${size}`
    );
}
