import { useAtomValue } from "jotai";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { isHoldFallbackAtom } from "../../../atoms/ringing/ringingAtoms";
import { useIsShortScreen } from "../../../ui/screenSize";

const TABLET_HEIGHT_DP = 1_000;
const TABLET_SCALE = 1.8;
const COMPACT_SCALE = 0.55;

/** Returns the scale of the sun and the hills. */
export function useSceneScale(): number {
  const isTablet = useSafeAreaFrame().height >= TABLET_HEIGHT_DP;
  const isShort = useIsShortScreen();
  const isHoldFallback = useAtomValue(isHoldFallbackAtom);
  if (isTablet) {
    return TABLET_SCALE;
  }
  // The hold button needs the height that a full-size sun would take.
  return isShort || isHoldFallback ? COMPACT_SCALE : 1;
}
