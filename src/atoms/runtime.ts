import { createStore } from "jotai/vanilla";

import type { Services } from "../core/platform/services";
import { type Commands, createCommands } from "./commands/commands";
import type { AtomStore } from "./dataAtoms";

/** The app without its screens. */
export interface Runtime {
  services: Services;
  state: AtomStore;
  commands: Commands;
}

export function createRuntime(services: Services): Runtime {
  const state = createStore();
  return { services, state, commands: createCommands(services, state) };
}
