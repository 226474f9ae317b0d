import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

const REPEAT_INTERVAL_MS = 70;

interface RepeatButtonProps {
  icon: IconName;
  "aria-label": string;
  disabled: boolean;
  onPress: () => void;
}

/** Calls onPress once for a tap, and repeatedly while it is held. */
export function RepeatButton(props: RepeatButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(() =>
    props.disabled ? setIsHeld(false) : props.onPress(),
  );

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return (
    <IconButton
      {...props}
      isFilled
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
