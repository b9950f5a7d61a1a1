export const settings = {
  title: 'الإعدادات',
  about: 'عن التطبيق والشروط',
} as const;
