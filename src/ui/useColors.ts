import { createContext, useContext } from "react";

import { type Colors, DARK_COLORS } from "./tokens";

export const ColorsContext = createContext<Colors>(DARK_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
