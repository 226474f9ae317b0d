import { Component, type PropsWithChildren, type ReactNode } from "react";

import type { LogError } from "../core/platform/services";
import { ErrorScreen } from "./ErrorScreen";

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{ logError: LogError }>,
  State
> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logError("render", error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
