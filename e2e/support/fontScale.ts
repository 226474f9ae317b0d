import type { Page } from "@playwright/test";

interface Fiber {
  return: Fiber | null;
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  };
}

/**
 * Enlarges text as a phone's font scale does. react-native-web ignores
 * allowFontScaling and maxFontSizeMultiplier, so they are read from React's tree.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.addInitScript((scale) => {
    function getMaxScale(fiber: Fiber | null): number {
      if (!fiber) {
        return Infinity;
      }
      const props = fiber.memoizedProps;
      return props?.allowFontScaling === false
        ? 1
        : (props?.maxFontSizeMultiplier ?? getMaxScale(fiber.return));
    }

    function scaleText(element: HTMLElement): void {
      const [, fiber = null] =
        Object.entries(element).find(([key]) =>
          key.startsWith("__reactFiber"),
        ) ?? [];
      for (const property of ["fontSize", "lineHeight"] as const) {
        // var() keeps the expression unevaluated, which marks it as scaled.
        if (element.style[property].endsWith("px")) {
          element.style[property] =
            `calc(${element.style[property]} * var(--font-scale, ${Math.min(scale, getMaxScale(fiber))}))`;
        }
      }
    }

    new MutationObserver(() =>
      document
        .querySelectorAll<HTMLElement>("[style*=font-size]")
        .forEach(scaleText),
    ).observe(document, {
      subtree: true,
      childList: true,
      attributeFilter: ["style"],
    });
  }, fontScale);
}
