export const prices = {
  side: { buy: 'شراء', sell: 'بيع' },
  moved: { up: 'ارتفع', down: 'انخفض' },
  totalInPounds: 'الإجمالي بالجنيه',
  best: 'الأفضل',
  stale: 'سعر قديم',
  transfer: 'سعر تحويل',
  unavailable: 'غير متاح',
  perHundredYen: 'لكل 100 ين',
  detailsHint: 'يعرض السعر السابق ووقت التغيّر',
  changed: '{{side}}: كان {{previous}}، وتغيّر {{time}}',
  unchanged: '{{side}}: لم يتغيّر منذ رُصد {{time}}',
} as const;
