import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

const NARROW_WIDTH_DP = 360;
const SHORT_HEIGHT_DP = 720;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH_DP;
}

/** Uses the frame, whose height includes the system bars that the app draws behind. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_HEIGHT_DP;
}
