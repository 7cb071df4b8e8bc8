const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const DEV_IMPORTS = ["**/dev/**", "**/test/**"];
const UI_IMPORTS = ["@/screens/*", "@/components/*", "@/hooks/*"];
const FRAMEWORK_IMPORTS = ["react", "react-*", "expo", "expo-*", "@reduxjs/*"];

const restrictImports = (files, group) => ({
    files,
    rules: {
        "no-restricted-imports": [
            "error",
            {
                paths: [
                    {
                        name: "lucide-react-native",
                        message:
                            "The package root bundles every icon. Import lucide-react-native/icons/<name>."
                    }
                ],
                patterns: [
                    {
                        group: [...DEV_IMPORTS, ...group],
                        message: "Imports point one way; see docs/architecture.md."
                    }
                ]
            }
        ]
    }
});

module.exports = defineConfig([
    { ignores: ["android", "ios", "dist", "coverage", "test-results", "**/.expo"] },
    expoConfig,
    {
        settings: {
            "import/resolver": {
                typescript: {
                    project: "jsconfig.json",
                    extensions: [".js", ".android.js", ".ts", ".json"]
                }
            }
        },
        rules: {
            eqeqeq: "error",
            "no-nested-ternary": "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error"
        }
    },
    {
        files: ["**/*.config.js", "plugins/**", "scripts/**", "test/**"],
        languageOptions: { globals: globals.node }
    },
    { files: ["test/**"], languageOptions: { globals: globals.jest } },
    restrictImports(["index.js"], []),
    restrictImports(["app/**", "src/**"], ["@/services", "@/services/*"]),
    restrictImports(
        ["src/components/**", "src/hooks/**"],
        ["@/services/*", "@/screens/*"]
    ),
    restrictImports(["src/state/**"], ["@/services/*", ...UI_IMPORTS]),
    restrictImports(["src/services/**"], ["@/state/*", ...UI_IMPORTS]),
    restrictImports(
        ["src/domain/**", "src/utils/**"],
        ["@/services/*", "@/state/*", ...UI_IMPORTS, ...FRAMEWORK_IMPORTS]
    )
]);
