import { expect, test as base } from "@playwright/test";

import { ControlPanel } from "./ControlPanel";
import { Phone } from "./Phone";
import { Touchscreen } from "./Touchscreen";

export interface Drivers {
  phone: Phone;
  panel: ControlPanel;
  touch: Touchscreen;
}

interface Guards {
  /** Matches the console errors that the test causes on purpose. */
  expectedError: RegExp | undefined;
  errorGuard: void;
}

export const test = base.extend<Drivers & Guards>({
  expectedError: [undefined, { option: true }],

  errorGuard: [
    async ({ context, expectedError }, use) => {
      const errors: string[] = [];
      context.on("console", (message) => {
        if (
          message.type() === "error" &&
          !expectedError?.test(message.text())
        ) {
          errors.push(`Console error: ${message.text()}`);
        }
      });
      context.on("weberror", (webError) =>
        errors.push(`Page error: ${webError.error().stack}`),
      );
      await context.route(/^https?:\/\/(?!localhost[:/])/, (route) => {
        errors.push(`Request beyond localhost: ${route.request().url()}`);
        return route.abort();
      });
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  phone: ({ page }, use) => use(new Phone(page)),
  panel: ({ phone }, use) => use(new ControlPanel(phone)),
  touch: async ({ context, page, phone }, use) =>
    use(new Touchscreen(phone, await context.newCDPSession(page))),
});

export { expect };
