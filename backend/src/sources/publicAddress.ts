// Keeps a bank's DNS from pointing the collector at the operator's network.
import { lookup as systemLookup, type LookupAddress } from 'node:dns';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';

export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unicast';
}

/**
 * A socket connects to what its `lookup` answers, so a name cannot pass the
 * check with one address and then be reached at another.
 */
export function publicLookup(
  resolve: LookupFunction = systemLookup,
): LookupFunction {
  return (hostname, options, callback) =>
    resolve(hostname, options, (error, answer, family) => {
      const found = error ? [] : [answer].flat();
      const barred = found.map(addressOf).find(ip => !isPublicAddress(ip));
      callback(
        barred
          ? new Error(`${hostname} resolves to the private address ${barred}`)
          : error,
        answer,
        family,
      );
    });
}

function addressOf(answer: string | LookupAddress): string {
  return typeof answer === 'string' ? answer : answer.address;
}
