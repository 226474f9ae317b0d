import "./panel.css";

import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";

import iconUrl from "../../assets/icon/icon.svg";
import type { PreviewServices } from "../previewServices";
import { panelMessageAtom } from "../previewState";
import { ClockControls } from "./ClockControls";
import { DataControls } from "./DataControls";
import { PhoneControls } from "./PhoneControls";
import { PhoneStatus } from "./PhoneStatus";
import { RingControls } from "./RingControls";

export function ControlPanel({
  services,
}: {
  services: PreviewServices;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const message = useAtomValue(panelMessageAtom);
  return (
    <aside aria-label="Preview">
      <link rel="icon" href={iconUrl} />
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Controls
      </button>
      <div className="panel" data-open={isOpen}>
        <header>
          <img src={iconUrl} alt="" />
          <div>
            <h1>Sunstep preview</h1>
            <p>
              The real app on a simulated phone. Set an alarm, fire it, then
              walk it off.
            </p>
          </div>
        </header>
        <RingControls services={services} />
        {message && (
          <p className="message" role={message.isError ? "alert" : "status"}>
            {message.text}
          </p>
        )}
        <PhoneStatus />
        <DataControls />
        <ClockControls />
        <PhoneControls />
      </div>
    </aside>
  );
}
