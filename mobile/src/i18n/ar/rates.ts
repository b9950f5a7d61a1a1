export const rates = {
  title: 'أسعار البنوك',
} as const;
