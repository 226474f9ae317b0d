import type { ReactNode } from "react";

import { deviceStore } from "../../src/core/platform/deviceStore";
import { browserClock } from "../fakes/browserClock";
import { createSampleData } from "../sampleData";

export function DataControls(): ReactNode {
  async function loadSampleData(): Promise<void> {
    const data = createSampleData({
      nowMs: browserClock.getNowMs(),
      timeZone: browserClock.getTimeZone(),
    });
    for (const [key, value] of Object.entries(data)) {
      await deviceStore.save(key, JSON.stringify(value));
    }
    location.reload();
  }

  function resetPhone(): void {
    localStorage.clear();
    location.reload();
  }

  return (
    <div className="buttons">
      <button
        title="Replaces the preview's alarms and history"
        onClick={loadSampleData}
      >
        Load sample data
      </button>
      <button onClick={resetPhone}>Reset</button>
    </div>
  );
}
