import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getAdjustableProps } from "../../../../ui/accessibility";
import {
  getItemOffset,
  WHEEL_ITEM_HEIGHT_DP,
  WheelItem,
  wrapIndex,
} from "./WheelItem";

/** Below the scroll threshold of both platforms, so that the wheel wins over the page. */
const DRAG_THRESHOLD_DP = 4;
/** A released wheel continues for the distance that its velocity covers in this time. */
const FLING_DURATION_SEC = 0.2;
const SNAP_ANIMATION = { duration: 380, easing: Easing.out(Easing.cubic) };

interface WheelProps {
  label: string;
  items: string[];
  selectedIndex: number;
  /** A looping wheel has large digits; the other kind has small text. */
  isLooping: boolean;
  onSelect: (index: number) => void;
  onPressSelected?: () => void;
}

export function Wheel({
  label,
  items,
  selectedIndex,
  isLooping,
  onSelect,
  onPressSelected,
}: WheelProps): ReactNode {
  const itemCount = items.length;
  const loopLength = isLooping ? itemCount : null;
  // In items. On a looping wheel both are unbounded.
  const position = useSharedValue(selectedIndex);
  const snapPosition = useSharedValue(selectedIndex);

  useEffect(() => {
    const offset = getItemOffset(selectedIndex, snapPosition.get(), loopLength);
    if (offset !== 0) {
      const target = snapPosition.get() + offset;
      snapPosition.set(target);
      position.set(withTiming(target, SNAP_ANIMATION));
    }
  }, [loopLength, position, selectedIndex, snapPosition]);

  function limitPosition(value: number): number {
    "worklet";
    return isLooping ? value : clamp(value, 0, itemCount - 1);
  }

  function selectNeighbor(delta: number): void {
    onSelect(wrapIndex(limitPosition(selectedIndex + delta), itemCount));
  }

  const pan = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP],
    onUpdate: (event) => {
      "worklet";
      position.set(
        limitPosition(position.get() - event.changeY / WHEEL_ITEM_HEIGHT_DP),
      );
    },
    onDeactivate: (event) => {
      "worklet";
      const flingItemCount =
        (event.velocityY * FLING_DURATION_SEC) / WHEEL_ITEM_HEIGHT_DP;
      const target = limitPosition(Math.round(position.get() - flingItemCount));
      snapPosition.set(target);
      position.set(withTiming(target, SNAP_ANIMATION));
      scheduleOnRN(onSelect, wrapIndex(target, itemCount));
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: (event) => {
      const delta = Math.floor(event.y / WHEEL_ITEM_HEIGHT_DP) - 1;
      if (delta === 0) {
        onPressSelected?.();
      } else {
        selectNeighbor(delta);
      }
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const adjustableProps = getAdjustableProps({
    label,
    value: selectedIndex,
    valueText: items[selectedIndex],
    range: { min: 0, max: itemCount - 1 },
    onAdjust: selectNeighbor,
    onActivate: onPressSelected,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} collapsable={false} style={styles.wheel}>
        <View aria-hidden style={styles.items}>
          {items.map((text, index) => (
            <WheelItem
              key={text}
              text={text}
              index={index}
              position={position}
              loopLength={loopLength}
              size={isLooping ? "wheel" : "header"}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { height: 3 * WHEEL_ITEM_HEIGHT_DP, overflow: "hidden" },
  items: { flex: 1, pointerEvents: "none" },
});
