export const prices = {
  side: { buy: 'شراء', sell: 'بيع' },
  moved: { up: 'ارتفع {{move}}', down: 'انخفض {{move}}' },
  total: 'الإجمالي {{total}} جنيه',
  best: 'الأفضل',
  stale: 'سعر قديم',
  transfer: 'سعر تحويل',
  unavailable: 'غير متاح',
  perHundredYen: 'لكل 100 ين',
  detailsHint: 'يعرض السعر السابق ووقت التغيّر',
  changed: '{{side}}: كان {{previous}}، وتغيّر {{time}}',
  unchanged: '{{side}}: لم يتغيّر منذ رُصد {{time}}',
} as const;
