/** A client for the stand-in's control routes, which throws on a refusal. */
export function control(url) {
  async function call(method, route, body) {
    const response = await fetch(`${url}/control/${route}`, { method, body });
    const answer = await response.text();
    if (!response.ok) {
      throw new Error(`${route}: ${response.status} ${answer}`);
    }
  }
  return {
    quote: body => call('PUT', 'quote', JSON.stringify(body)),
    gold: body => call('PUT', 'gold', JSON.stringify(body)),
    page: (id, bytes) => call('PUT', `page/${id}`, bytes),
    fault: (id, body) => call('PUT', `fault/${id}`, JSON.stringify(body)),
    advance: advanceMs => call('POST', 'clock', JSON.stringify({ advanceMs })),
    collect: () => call('POST', 'collect', undefined),
  };
}
