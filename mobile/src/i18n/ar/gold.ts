export const gold = {
  title: 'أسعار الذهب',
} as const;
