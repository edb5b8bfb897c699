import { Component, type ReactNode } from "react";

import { ExportButtons } from "@/components/transfer/export-buttons";
import { useExport } from "@/components/transfer/use-export";
import { reloadApp, reportError } from "@/runtime/monitoring";
import { Button, Failed, Screen } from "@/ui";

/** It sits inside the services, so that the workspace can still be exported when a screen cannot be drawn. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error, "render");
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <WayOut /> : this.props.children;
  }
}

function WayOut() {
  const exporter = useExport();
  return (
    <Screen title="Updraft" compact scroll>
      <Failed message="Your tasks are safe on this device. Reload to carry on, or export a copy of them first.">
        <Button variant="primary" label="Reload" onPress={reloadApp} />
        <ExportButtons formats={["json"]} exporter={exporter} />
      </Failed>
    </Screen>
  );
}
