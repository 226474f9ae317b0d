import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { createMotionPipeline } from "../../../core/motion/pipeline";
import type { MotionPipeline, Sensitivity } from "../../../core/motion/types";
import { useInterruptibleFlag } from "../../../hooks/useInterruptibleFlag";
import { useRuntime } from "../../../hooks/useRuntime";
import { createSignalTrace, type TracePaths } from "../signalTrace";

const FRAME_INTERVAL_MS = 40;
const SENSOR_TIMEOUT_MS = 3_000;
const EMPTY_PATHS: TracePaths = { signal: "", steps: "" };

interface TestWalk {
  isRunning: boolean;
  isSensorUnavailable: boolean;
  stepCount: number;
  shakeCount: number;
  /** A shared value, so that samples reach the chart without a React render. */
  paths: SharedValue<TracePaths>;
  startTest: () => void;
  stopTest: () => void;
}

export function useTestWalk(
  { stepSensitivity, shakeSensitivity }: Sensitivity,
  chartWidth: number,
): TestWalk {
  const { motion, clock } = useRuntime().services;
  const [isRunning, setIsRunning] = useInterruptibleFlag();
  const [isSensorUnavailable, setIsSensorUnavailable] = useState(false);
  const [stepCount, setStepCount] = useState(0);
  const [shakeCount, setShakeCount] = useState(0);
  const paths = useSharedValue(EMPTY_PATHS);
  const pipelineRef = useRef<MotionPipeline>(null);
  const getCurrentOptions = useEffectEvent(() => ({
    stepSensitivity,
    shakeSensitivity,
    chartWidth,
  }));

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const trace = createSignalTrace();
    const pipeline = createMotionPipeline(getCurrentOptions(), {
      onSignal: trace.addSignal,
      onStep(peakTimeMs, peakG) {
        trace.addStep(peakTimeMs, peakG);
        setStepCount((count) => count + 1);
      },
      onShake: () => setShakeCount((count) => count + 1),
    });
    pipelineRef.current = pipeline;
    let timeWithoutSamplesMs = 0;
    let cancelTimer = clock.startTimer(FRAME_INTERVAL_MS, drawFrame);

    function reportUnavailable(): void {
      setIsSensorUnavailable(true);
      setIsRunning(false);
    }

    function drawFrame(): void {
      cancelTimer = clock.startTimer(FRAME_INTERVAL_MS, drawFrame);
      paths.set(trace.getPaths(getCurrentOptions().chartWidth));
      timeWithoutSamplesMs += FRAME_INTERVAL_MS;
      if (timeWithoutSamplesMs >= SENSOR_TIMEOUT_MS) {
        reportUnavailable();
      }
    }

    const unsubscribe = motion.subscribe((sample) => {
      timeWithoutSamplesMs = 0;
      pipeline.processSample(sample);
    }, reportUnavailable);
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [clock, isRunning, motion, paths, setIsRunning]);

  useEffect(() => {
    pipelineRef.current?.setSensitivity({ stepSensitivity, shakeSensitivity });
  }, [shakeSensitivity, stepSensitivity]);

  function startTest(): void {
    paths.set(EMPTY_PATHS);
    setStepCount(0);
    setShakeCount(0);
    setIsSensorUnavailable(false);
    setIsRunning(true);
  }

  return {
    isRunning,
    isSensorUnavailable,
    stepCount,
    shakeCount,
    paths,
    startTest,
    stopTest: () => setIsRunning(false),
  };
}
