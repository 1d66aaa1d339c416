/** Suggested brand colors. Each has a contrast of 4.5 under white text. */
export const BRAND_COLORS = [
  { name: 'blue', color: '#1565C0' },
  { name: 'teal', color: '#00796B' },
  { name: 'green', color: '#2E7D32' },
  { name: 'orange', color: '#BF4B00' },
  { name: 'red', color: '#C62828' },
  { name: 'purple', color: '#6A1B9A' },
] as const;
