import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { getStorePrice, purchaseUnlock, restoreUnlock, type StoreOutcome } from "@/services/purchase/purchase";
import { useAppMutation } from "./use-app-mutation";
import { useServiceContext } from "./use-services";

type StoreAction = "purchase" | "restore";

export interface Purchase {
  /** Undefined while the store is asked, and null when it did not answer. */
  price: string | null | undefined;
  /** The result of the last action, or `unreachable` when there is no price. */
  outcome: StoreOutcome | null;
  runningAction: StoreAction | null;
  runAction: (action: StoreAction) => void;
  retryPrice: () => void;
}

/** With `isLocked` false, the store is not asked for a price. */
export function usePurchase(isLocked: boolean): Purchase {
  const context = useServiceContext();
  const [lastAction, setLastAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const priceQuery = useQuery({
    queryKey: ["store-price"],
    queryFn: () => getStorePrice(context),
    enabled: isLocked,
    gcTime: 0,
  });
  // One mutation for both actions, so that they cannot overlap.
  const mutation = useAppMutation({
    mutationFn(action: StoreAction) {
      setLastAction(action);
      setOutcome(null);
      return action === "purchase" ? purchaseUnlock(context) : restoreUnlock(context);
    },
    onSuccess: (result) => setOutcome(result),
  });
  const price = priceQuery.isFetching ? undefined : priceQuery.data;

  return {
    price,
    outcome: outcome ?? (price === null && !mutation.isPending ? "unreachable" : null),
    runningAction: mutation.isPending ? lastAction : null,
    runAction: mutation.mutate,
    retryPrice() {
      setOutcome(null);
      void priceQuery.refetch();
    },
  };
}
