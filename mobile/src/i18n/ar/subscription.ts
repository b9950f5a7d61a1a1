export const subscription = {
  title: 'الاشتراك',
} as const;
