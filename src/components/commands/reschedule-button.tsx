import { Button } from "@/ui";
import { useBulkActions } from "./use-bulk-actions";

export function RescheduleButton() {
  const { rescheduleOverdue } = useBulkActions();
  return (
    <Button
      variant="plain"
      label="Reschedule"
      aria-label="Reschedule all overdue"
      onPress={() => void rescheduleOverdue()}
    />
  );
}
