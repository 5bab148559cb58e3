import type { BillingService } from "@/device/billing";

/** `owned` starts with the unlock bought. The others start without it and name the result of a purchase. */
export const BILLING_SCENARIOS = [
  "owned",
  "success",
  "cancel",
  "refusal",
  "timeout",
  "alreadyOwned",
  "pending",
  "unreachable",
] as const;
export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBilling extends BillingService {
  setScenario(scenario: BillingScenario): void;
}

/** `onOwned` lets the caller persist a completed purchase. */
export function createFakeBilling(initialScenario: BillingScenario, onOwned?: () => void): FakeBilling {
  let scenario = initialScenario;
  const listeners = new Set<() => void>();

  async function connectToStore(): Promise<void> {
    if (scenario === "timeout") {
      await new Promise(() => undefined);
    }
    if (scenario === "unreachable") {
      throw new Error("The fake store is unreachable");
    }
  }

  function grantOwnership(): void {
    scenario = "owned";
    onOwned?.();
  }

  return {
    setScenario(nextScenario) {
      scenario = nextScenario;
      listeners.forEach((listener) => listener());
    },
    async getEntitlement() {
      await connectToStore();
      return scenario === "owned" ? "owned" : "notOwned";
    },
    async getPrice() {
      await connectToStore();
      return "£14.99";
    },
    async purchaseBasic() {
      await connectToStore();
      switch (scenario) {
        case "cancel":
          return "cancelled";
        case "refusal":
          return "refused";
        case "pending":
          return "pending";
        case "success":
          grantOwnership();
          return "purchased";
        default:
          grantOwnership();
          return "alreadyOwned";
      }
    },
    async restore() {
      await connectToStore();
      if (scenario === "alreadyOwned") {
        grantOwnership();
      }
      return scenario === "owned" ? "owned" : "notOwned";
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
