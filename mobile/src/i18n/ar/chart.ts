export const chart = {
  title: 'حركة السعر',
} as const;
