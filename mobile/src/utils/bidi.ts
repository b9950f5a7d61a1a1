/** Keeps a Latin or signed run in its own order inside an Arabic line. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins the parts of a secondary line, leaving out those that do not apply. */
export function dotted(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}
