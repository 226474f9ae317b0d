import { useEffect, useState } from "react";

import { isRingingAtom } from "../atoms/sessionAtoms";
import { useRuntime } from "./useRuntime";

/** Boolean state that resets to false when an alarm starts ringing or the app leaves the foreground. */
export function useInterruptibleFlag(): [boolean, (isSet: boolean) => void] {
  const { services, state } = useRuntime();
  const [isSet, setIsSet] = useState(false);
  useEffect(() => state.sub(isRingingAtom, () => setIsSet(false)), [state]);
  useEffect(
    () => services.lifecycle.onChange(() => setIsSet(false)),
    [services],
  );
  return [isSet, setIsSet];
}
