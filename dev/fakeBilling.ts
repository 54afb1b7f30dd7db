import type { AxiosRequestConfig } from 'axios';
import { sendAsUser } from '@/lib/api/authorization';
import { getAuthSession } from '@/lib/auth/authSession';
import { type Billing, BillingError } from '@/lib/billing/billing';
import { serverBilling } from '@/lib/billing/serverBilling';

interface FakeBilling extends Billing {
  /** While true, the store declines every purchase. */
  isDeclining: boolean;
  /** Ends the signed-in rider's Pro now. */
  lapse(): Promise<void>;
}

function sendToDevServer(request: AxiosRequestConfig): Promise<void> {
  return sendAsUser(request, getAuthSession()?.userId ?? '');
}

/** A store that takes no payment, through the routes of dev/server/purchase_routes.py. */
export const fakeBilling: FakeBilling = {
  ...serverBilling,
  isDeclining: false,

  async purchase(planId) {
    if (fakeBilling.isDeclining) throw new BillingError('purchase_declined');
    await sendToDevServer({ method: 'post', url: '/dev/purchases', data: { planId } });
    return serverBilling.getEntitlement();
  },

  lapse: () => sendToDevServer({ method: 'delete', url: '/dev/purchases' }),
};
