/** `€368.40`, `¥60,520`. `amount` is in major units of the ISO 4217 `currency`. */
export function formatLocalCurrency(amount: number, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount);
}
