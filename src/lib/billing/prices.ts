import type { Plan } from './billing';

export function getMonthlyPrice({ price, period }: Plan): number {
  return period === 'year' ? price / 12 : price;
}

/** What `plan` saves against the dearest of `plans`, rounded down so that it is never overstated. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const highestPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor((1 - getMonthlyPrice(plan) / highestPrice) * 100);
}

export function formatPrice(price: number, currency: string, locale: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(price);
}
