import { SAMPLE_INTERVAL_MS } from "../../src/core/motion/thresholds";
import { buildSettings } from "../fakes/builders";
import { startRingingPhone } from "../fakes/phoneStates";

const PULSE_DURATION_MS = 500;
const PULSE_INTERVAL_MS = 1_400;
const RING_DURATION_MS = 40_000;

/** The phone is stationary, and its sensor reads the motor at aliasHz while isVibrating is true. */
async function simulateVibratingRing(aliasHz, amplitudeG) {
  const settings = buildSettings({ stepSensitivity: 10, shakeSensitivity: 10 });
  const phone = await startRingingPhone({}, { settings });
  let vibrationMs = 0;
  for (let t = 0; t < RING_DURATION_MS; t += SAMPLE_INTERVAL_MS) {
    vibrationMs = phone.player.isVibrating
      ? vibrationMs + SAMPLE_INTERVAL_MS
      : 0;
    const pulseMs = vibrationMs % PULSE_INTERVAL_MS;
    const vibrationG =
      pulseMs < PULSE_DURATION_MS
        ? amplitudeG * Math.sin((2 * Math.PI * aliasHz * pulseMs) / 1000)
        : 0;
    await phone.motion.emitSamples([{ x: 0, y: 0, z: 1 + vibrationG, t }]);
  }
  return phone.getSessions()[0];
}

test.each([1, 2, 4.5, 5.5, 6])(
  "vibration that aliases to %s Hz counts no step",
  async (aliasHz) => {
    expect(await simulateVibratingRing(aliasHz, 0.3)).toMatchObject({
      stepsCounted: 0,
    });
  },
);

test.each([8, 12, 15, 18, 22])(
  "vibration that aliases to %s Hz is not penalised",
  async (aliasHz) => {
    expect(await simulateVibratingRing(aliasHz, 0.7)).toMatchObject({
      penaltiesApplied: 0,
    });
  },
);
