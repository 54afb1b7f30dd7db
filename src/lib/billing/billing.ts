import type { User } from '@/lib/api/account';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In the major unit of `currency`, such as 3.99. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type Entitlement = Pick<User, 'isPro' | 'proUntil'>;

/** A store. Every entitlement that it returns is one that the server already holds. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects with a `BillingError` when the store refuses. */
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

type BillingErrorCode = 'purchase_unavailable' | 'purchase_declined' | 'nothing_to_restore';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing failed with ${code}.`);
    this.name = 'BillingError';
    this.code = code;
  }
}
