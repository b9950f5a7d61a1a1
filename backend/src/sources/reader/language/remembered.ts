const MOST_REMEMBERED = 20_000;
const LONGEST_REMEMBERED = 80;

/** Works each word out once, and forgets them all when there are too many. */
export function remembered<Result>(
  workOut: (word: string) => Result,
): (word: string) => Result {
  // Not an `LRUCache`, whose upkeep on every hit slows a dense page by a seventh.
  const results = new Map<string, Result>();
  return word => {
    if (word.length > LONGEST_REMEMBERED) {
      return workOut(word);
    }
    let result = results.get(word);
    if (result === undefined) {
      // A slice of a page would keep the whole page in memory.
      const copy = structuredClone(word);
      result = workOut(copy);
      if (results.size >= MOST_REMEMBERED) {
        results.clear();
      }
      results.set(copy, result);
    }
    return result;
  };
}
