const CATALOGUE = [
  ['cbe', 'CBE', 'البنك المركزي المصري', 'Central Bank of Egypt'],
  ['nbe', 'NBE', 'البنك الأهلي المصري', 'National Bank of Egypt'],
  ['banque-misr', 'BM', 'بنك مصر', 'Banque Misr'],
  ['cib', 'CIB', 'البنك التجاري الدولي', 'Commercial International Bank'],
  ['alexbank', 'ALEX', 'بنك الإسكندرية', 'AlexBank'],
  ['adib', 'ADIB', 'مصرف أبوظبي الإسلامي مصر', 'Abu Dhabi Islamic Bank'],
  ['bdc', 'BDC', 'بنك القاهرة', 'Banque du Caire'],
  ['qnb', 'QNB', 'بنك QNB مصر', 'QNB Egypt'],
  [
    'aaib',
    'AAIB',
    'البنك العربي الأفريقي الدولي',
    'Arab African International Bank',
  ],
  ['hsbc', 'HSBC', 'بنك إتش إس بي سي مصر', 'HSBC Egypt'],
  ['credit-agricole', 'CA', 'كريدي أجريكول مصر', 'Credit Agricole Egypt'],
  ['faisal', 'FIB', 'بنك فيصل الإسلامي المصري', 'Faisal Islamic Bank'],
  ['albaraka', 'ABG', 'بنك البركة مصر', 'Al Baraka Bank'],
  ['hdb', 'HDB', 'بنك التعمير والإسكان', 'Housing and Development Bank'],
  ['suez-canal', 'SCB', 'بنك قناة السويس', 'Suez Canal Bank'],
  [
    'ebank',
    'EBE',
    'البنك المصري لتنمية الصادرات',
    'Export Development Bank (EBank)',
  ],
  ['egbank', 'EGB', 'البنك المصري الخليجي', 'Egyptian Gulf Bank (EGBank)'],
  ['united-bank', 'UB', 'المصرف المتحد', 'The United Bank'],
  ['saib', 'SAIB', 'بنك الشركة المصرفية العربية الدولية', 'saib'],
  ['aib', 'AIB', 'المصرف العربي الدولي', 'Arab International Bank'],
  ['bank-nxt', 'NXT', 'بنك نكست', 'Bank NXT'],
  ['midbank', 'MID', 'ميد بنك', 'MIDBANK'],
  ['idb', 'IDB', 'بنك التنمية الصناعية', 'Industrial Development Bank'],
  ['ealb', 'EALB', 'البنك العقاري المصري العربي', 'Egyptian Arab Land Bank'],
  ['abe', 'ABE', 'البنك الزراعي المصري', 'Agricultural Bank of Egypt'],
  ['nbk', 'NBK', 'بنك الكويت الوطني - مصر', 'National Bank of Kuwait'],
  ['abk', 'ABK', 'البنك الأهلي الكويتي - مصر', 'Al Ahli Bank of Kuwait'],
  ['kfh', 'KFH', 'بيت التمويل الكويتي مصر', 'Kuwait Finance House'],
  ['enbd', 'ENBD', 'بنك الإمارات دبي الوطني مصر', 'Emirates NBD'],
  ['fabmisr', 'FAB', 'بنك أبوظبي الأول مصر', 'FABMISR'],
  ['adcb', 'ADCB', 'بنك أبوظبي التجاري مصر', 'Abu Dhabi Commercial Bank'],
  ['mashreq', 'MSQ', 'بنك المشرق', 'Mashreq'],
] as const;

export type BankId = (typeof CATALOGUE)[number][0];

export interface Bank {
  id: BankId;
  /** Drawn in place of a missing logo, and found by search. */
  initials: string;
  nameAr: string;
  nameEn: string;
  isCentral: boolean;
}

export const CENTRAL_BANK_ID = 'cbe' satisfies BankId;

export const BANKS: readonly Bank[] = CATALOGUE.map(
  ([id, initials, nameAr, nameEn]) => ({
    id,
    initials,
    nameAr,
    nameEn,
    isCentral: id === CENTRAL_BANK_ID,
  }),
);

export const BANK_IDS: BankId[] = BANKS.map(bank => bank.id);

const BY_ID = Object.fromEntries(BANKS.map(bank => [bank.id, bank])) as Record<
  BankId,
  Bank
>;

export function bankOf(id: BankId): Bank {
  return BY_ID[id];
}

export function isBankId(text: string): text is BankId {
  return (BANK_IDS as string[]).includes(text);
}

/** Where the API serves a bank's logo. It answers 404 until one is fetched. */
export function logoPath(id: BankId): string {
  return `/logos/${id}`;
}
