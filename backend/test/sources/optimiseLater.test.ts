import { execFileSync } from 'node:child_process';
import { cachedDataVersionTag as hashOfFlags } from 'node:v8';
import { expect, it } from 'vitest';
import { optimiseLater, THRESHOLDS } from '../../src/sources/optimiseLater';

it("knows this Node's own thresholds", () => {
  const help = String(execFileSync(process.execPath, ['--v8-options']));
  expect(help.match(/(?<=default: )\S+/g)).toEqual(
    expect.arrayContaining(THRESHOLDS.usual.split(' ')),
  );
});

it('puts them back when the last read ends, even in failure', async () => {
  const read = () => optimiseLater(async () => 'prices');
  expect(await read()).toBe('prices');
  const usual = hashOfFlags();
  let besideStuckRead = usual;
  const stuckRead = optimiseLater(async () => {
    await read();
    besideStuckRead = hashOfFlags();
    throw new Error('stuck');
  });

  await expect(stuckRead).rejects.toThrow('stuck');
  expect(besideStuckRead).not.toBe(usual);
  expect(hashOfFlags()).toBe(usual);
});
