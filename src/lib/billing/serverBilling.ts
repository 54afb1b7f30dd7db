import { accountApi } from '@/lib/api/account';
import { type Billing, BillingError, type Entitlement, type Plan } from './billing';

const PLANS: Plan[] = [
  { id: 'annual', period: 'year', price: 29.99, currency: 'USD' },
  { id: 'monthly', period: 'month', price: 3.99, currency: 'USD' },
];

async function getEntitlement(): Promise<Entitlement> {
  const { isPro, proUntil } = await accountApi.getMe();
  return { isPro, proUntil };
}

/** Billing with no store behind it: it sells nothing, and finds Pro that an operator granted. */
export const serverBilling: Billing = {
  getPlans: async () => PLANS,
  purchase: () => Promise.reject(new BillingError('purchase_unavailable')),
  restore: getEntitlement,
  getEntitlement,
};
