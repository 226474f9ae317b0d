import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { cancelClicksAfterDrag } from "./cancelClicksAfterDrag";
import { ControlPanel } from "./components/ControlPanel";
import { PhoneFrame } from "./components/PhoneFrame";
import { createPreviewServices } from "./previewServices";

cancelClicksAfterDrag();
const services = createPreviewServices();

createRoot(document.getElementById("root")!).render(
  <>
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
    <ControlPanel services={services} />
  </>,
);
