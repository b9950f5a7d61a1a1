// V8 discards the compiled code of a class with no living instance, and of a
// closure that has died, as happens between pages. So what runs for each piece
// of a page is a top-level function, or a method of a class that is kept here.
const samples: object[] = [];

export function keepCompiled(sample: object): void {
  samples.push(sample);
}
