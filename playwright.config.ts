import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";

const PORT = 4183;

export default defineConfig({
  outputDir: "out/playwright",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The page's clock is paused, so these limits only detect a hang.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: {
      executablePath: findChromium(),
      // Otherwise each test also loads the address bar's popup in a renderer of its own.
      args: ["--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup"],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: "Europe/Berlin",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**" },
    { name: "capture", testDir: "e2e/screenshots" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "composeStrip.ts",
      dependencies: ["capture"],
    },
  ],
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300_000,
  },
});
