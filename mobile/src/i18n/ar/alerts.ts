export const alerts = {
  title: 'إعدادات التنبيهات',
} as const;
