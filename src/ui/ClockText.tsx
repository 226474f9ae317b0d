import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";

import { uses24HourClockAtom } from "../atoms/timeAtoms";
import { formatTimeParts } from "../core/i18n/format";
import { Text } from "./Text";

interface ClockTextProps extends ComponentProps<typeof Text> {
  localMs: number;
}

/** A large time of day, with a smaller AM or PM on a 12-hour phone. */
export function ClockText({ localMs, ...props }: ClockTextProps): ReactNode {
  const { digits, period } = formatTimeParts(
    localMs,
    useAtomValue(uses24HourClockAtom),
  );
  return (
    <Text {...props}>
      {digits}
      {period !== "" && (
        <Text isNested size="subtitle" color={props.color}>{` ${period}`}</Text>
      )}
    </Text>
  );
}
