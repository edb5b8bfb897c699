import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Offer } from "@/core";
import { useServices } from "@/runtime/provider";

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices().entitlements;
  return useQuery({ queryKey: ["offers"], queryFn: () => billing.loadOffers() });
}
