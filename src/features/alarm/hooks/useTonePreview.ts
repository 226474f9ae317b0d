import { useEffect } from "react";

import { useInterruptibleFlag } from "../../../hooks/useInterruptibleFlag";
import { useRuntime } from "../../../hooks/useRuntime";

/** Plays toneId while the returned flag is set. */
export function useTonePreview(
  toneId: string,
): [boolean, (isPlaying: boolean) => void] {
  const { previewPlayer } = useRuntime().services;
  const [isPlaying, setIsPlaying] = useInterruptibleFlag();

  useEffect(() => {
    if (isPlaying) {
      previewPlayer.play(toneId);
      return () => previewPlayer.stop();
    }
  }, [isPlaying, previewPlayer, toneId]);

  return [isPlaying, setIsPlaying];
}
