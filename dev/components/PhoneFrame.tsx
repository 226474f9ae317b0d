import { useAtomValue } from "jotai";
import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

import { phoneOptionsAtom } from "../previewState";
import { SystemBars } from "./SystemBars";

// page.css has the same three values.
const WIDE_WINDOW_PX = 860;
const PHONE_SIZE_PX = { width: 390, height: 844 };
const PHONE_MARGIN_PX = 24;

const SYSTEM_BAR_INSETS = { top: 48, right: 0, bottom: 24, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Gives the app a phone's size, insets and system bars. A narrow window is the phone itself. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const options = useAtomValue(phoneOptionsAtom);
  const isWide = width >= WIDE_WINDOW_PX;
  const hasSystemBars = isWide || options.hasSystemBars;
  const size = isWide
    ? {
        width: PHONE_SIZE_PX.width,
        height: Math.min(PHONE_SIZE_PX.height, height - 2 * PHONE_MARGIN_PX),
      }
    : { width, height };

  return (
    <main className="phone" aria-label="Sunstep">
      <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
        <SafeAreaInsetsContext
          value={hasSystemBars ? SYSTEM_BAR_INSETS : NO_INSETS}
        >
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {hasSystemBars && <SystemBars />}
    </main>
  );
}
