import { transformAsync } from "@babel/core";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";

// React Native libraries ship their browser code in *.web.js files. src/ has none.
const extensions = [".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

// Several of those libraries leave JSX in their .js files.
const moduleTypes = { ".js": "jsx" } as const;

/** Reanimated's hooks need the Babel plugin that Metro applies on a phone. */
const workletsPlugin: Plugin = {
  name: "worklets",
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /\/\.vite\// },
      code: /react-native-reanimated|["']worklet["']/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith(".ts")
            ? ["typescript"]
            : ["typescript", "jsx"],
        },
        plugins: [
          ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
        ],
      });
      return { code: result.code, map: result.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === "development"),
    global: "globalThis",
  };
  return {
    root: "dev",
    define,
    plugins: [react(), workletsPlugin],
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes,
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: "../out/web",
      emptyOutDir: true,
      rolldownOptions: { moduleTypes },
    },
  };
});
