import { use, useEffect } from "react";
import { RepairContext } from "@/runtime/use-startup";
import { useToast } from "@/ui";

/** Says so as soon as any read or write meets damage, even one that nobody is waiting for. */
export function DamageNotice() {
  const toast = useToast();
  const repair = use(RepairContext);
  useEffect(() => {
    if (!repair) return;
    const actions = [{ label: "Repair", onPress: repair }];
    toast.show("The file that holds your tasks is damaged.", { key: "damage", duration: Infinity, actions });
  }, [toast, repair]);
  return null;
}
