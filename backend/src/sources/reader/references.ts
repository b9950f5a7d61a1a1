import type { Figure, PriceList } from './figures';

/** A bank may print the central bank's prices too. Alone, they are the page's own. */
export function settleReferences(
  lists: PriceList[],
  isCentral: boolean,
): PriceList[] {
  const isReference = (figure: Figure) => figure.kind === 'reference';
  const countCodes = (figures: Figure[]) =>
    new Set(figures.filter(f => f.amount.value > 0).map(f => f.subject.code))
      .size;
  const references = countCodes(
    lists.flatMap(list => list.figures.filter(isReference)),
  );
  const own = countCodes(
    lists
      .filter(list => !list.minor || list.figures.some(isReference))
      .flatMap(list => list.figures)
      .filter(figure => !isReference(figure) && figure.kind !== 'other'),
  );
  // One stray price must not cost a page its only table.
  const kind =
    !isCentral && own >= Math.min(2, references) ? 'other' : undefined;
  return lists.map(list => ({
    ...list,
    figures: list.figures.map(f => (isReference(f) ? { ...f, kind } : f)),
  }));
}
