import { useAtomValue } from "jotai";
import { type ReactNode, useSyncExternalStore } from "react";

import { formatTimeParts } from "../../src/core/i18n/format";
import { Icon } from "../../src/ui/Icon";
import { phoneOptionsAtom } from "../previewState";
import { useLocalNowMs } from "./useLocalNowMs";

function subscribeToMutations(handler: () => void): () => void {
  const observer = new MutationObserver(handler);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  return () => observer.disconnect();
}

function getHeadingColor(): string | undefined {
  return document.querySelector<HTMLElement>(
    "main h1:not([aria-hidden=true] *)",
  )?.style.color;
}

/** <StatusBar> does nothing in a browser, so the bars take the colour of the screen's heading. */
export function SystemBars(): ReactNode {
  const { uses24HourClock } = useAtomValue(phoneOptionsAtom);
  const { digits } = formatTimeParts(useLocalNowMs(), uses24HourClock);
  const color = useSyncExternalStore(subscribeToMutations, getHeadingColor);
  return (
    <div
      className="system-bars"
      aria-hidden
      data-time={digits}
      style={{ color }}
    >
      <Icon name="signal-cellular-3" size={16} />
      <Icon name="battery-80" size={16} />
    </div>
  );
}
