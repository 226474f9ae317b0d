import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { ControlPanel } from "./components/ControlPanel";
import { PhoneFrame } from "./components/PhoneFrame";
import { createPreviewServices } from "./previewServices";

const services = createPreviewServices();

createRoot(document.getElementById("root")!).render(
  <>
    <PhoneFrame clock={services.clock}>
      <App services={services} />
    </PhoneFrame>
    <ControlPanel services={services} />
  </>,
);
