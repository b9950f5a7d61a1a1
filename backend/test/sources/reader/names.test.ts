import { foldText } from '@rates/contract';
import { expect, it } from 'vitest';
import { labelOf } from '../../../src/sources/reader/language/labels';

const codeOf = (name: string) => labelOf(foldText(name)).subject?.code;

it.each(
  Object.entries({
    USD: [
      'U.S. Dollar',
      'US$',
      'USDollar',
      'American Doller',
      'Dollar',
      'usd/egp',
      'United States Dollar (USD)',
      'دولارامريكي',
      'الدولار الأمريكى',
      'دولار أمريكي مقابل الجنيه',
      'U S Dollar',
      'US DLR',
    ],
    EUR: [
      'EURO',
      'Euros',
      'European Euro',
      'اليــــورو',
      'يورو أوروبي',
      'Euro Currency',
      'European Union Euro',
    ],
    GBP: [
      'GB POUND',
      'Sterling',
      'Pound Stg.',
      'Great Britain Pound',
      'Sterlling Pound',
      'U.K. Pound',
      'جنيه استرلينى',
      'جنية إسترليني',
      'Pound Starling',
    ],
    SAR: [
      'SAUDI RIALS',
      'S. Riyal',
      'Saudi Arabian Riyal',
      'Saudia Rial',
      'ريال سـعودى',
      'Saudi Real',
      'K.S.A Riyal',
    ],
    KWD: [
      'Kuwait DINAR',
      'Kuwiti Dinar',
      'K.D.',
      'دينار كويتى',
      'Kuwaiti Denar',
    ],
    AED: [
      'U.A.E DIRHAM',
      'Emirates Derham',
      'United Arab Emirates Dirham',
      'درهم الامارات',
      'Dirham',
      'Arab Emirate Dirham',
    ],
    CHF: ['SW. FRANC', 'Swiss Frank', 'Suisse Franc', 'فرنك سويسرى'],
    CAD: ['Can. Dollar', 'CANADA DOLLAR', 'Canadien $', 'دولر كندي'],
    DKK: [
      'DENMARK KRONE',
      'D. Kroner',
      'Danish Crown',
      'كرون دانمركي',
      'كرونة دانماركية',
      'Danish Krona',
    ],
    NOK: ['NORWAY KRONE', 'Norwigian Krone', 'Nor. Kr.', 'كرونا نرويجى'],
    SEK: ['Swidish Krone', 'Sweden Krona', 'كرونه سويدي'],
    JPY: [
      'YENS',
      'Jap. Yen',
      'Japaneese Yen',
      'الين الياباني',
      'مائة ين ياباني',
    ],
    AUD: [
      'AUSTRALIA DOLLAR',
      'Aus. Dollar',
      'Austrailian Dollars',
      'دولار استرالى',
    ],
    BHD: ['BAHRAIN DINAR BAD', 'Bahrini Dinar', 'دينار البحرين'],
    OMR: ['OMAN RIYAL', 'Rial Omani', 'ريال عُماني'],
    QAR: ['QTR', 'Qatary Riyal', 'Quatari Rial', 'ريال قطرى'],
    JOD: ['JORDAN DINAR', 'Jordanien Dinar', 'دينار اردنى'],
    CNY: ['Yuan', 'Chinese Yuan Renminbi', 'RMB', 'اليوان الصيني'],
  }),
)('knows %s however it is written', (code, names) => {
  expect(names.filter(name => codeOf(name) !== code)).toEqual([]);
});

it('takes no other currency for one of ours', () => {
  const others = [
    'Singapore Dollar',
    'S. Dollar',
    'Hong Kong Dollar',
    'New Zealand Dollar',
    'N.Z. Dollar',
    'Cyprus Pound',
    'Irish Pound',
    'Lebanese Pound',
    'Moroccan Dirham',
    'Iranian Rial',
    'Yemeni Riyal',
    'Iraqi Dinar',
    'Libyan Dinar',
    'French Franc',
    'CFA Franc',
    'Icelandic Krona',
    'Brazilian Real',
    'Riyal',
    'Dinar',
    'SGD',
    'EUR/USD',
    'GBPUSD',
    'Euro / Dollar',
    'ريال يمني',
    'درهم مغربي',
    'دينار عراقي',
    'جنيه سوداني',
    'دولار نيوزيلندي',
  ];
  expect(others.filter(name => (codeOf(name) ?? 'other') !== 'other')).toEqual(
    [],
  );
});
