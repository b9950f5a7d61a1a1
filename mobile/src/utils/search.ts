// Finds banks and currencies by name as people type it.
import {
  BANKS,
  CURRENCIES,
  foldText,
  type BankId,
  type CurrencyCode,
} from '@rates/contract';

/** Spaces go too: both "أبو ظبي" and "أبوظبي" are common. */
function squeeze(text: string): string {
  return foldText(text).replace(/[\s.\-–_]/g, '');
}

function searchOver<Id>(entries: [id: Id, ...names: string[]][]) {
  const index = entries.map(([id, ...names]) => ({
    id,
    text: names.map(squeeze).join(' '),
  }));
  return (query: string): Id[] => {
    // People write "الدولار" for a name that has no article.
    const words = foldText(query)
      .split(' ')
      .map(word => squeeze(word.replace(/^ال(?=..)/, '')));
    return index
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ id }) => id);
  };
}

/** In the catalogue's order. An empty query finds them all. */
export const searchBanks = searchOver<BankId>(
  BANKS.map(bank => [
    bank.id,
    // Egyptians call every bank "بنك", whatever its name says.
    'بنك',
    bank.nameAr,
    bank.nameEn,
    bank.initials,
  ]),
);

export const searchCurrencies = searchOver<CurrencyCode>(
  CURRENCIES.map(({ code, nameAr }) => [code, nameAr, code]),
);
