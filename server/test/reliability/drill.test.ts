import { expect, it } from 'vitest';
import { runDrill } from '../../drill/run-drill.ts';
import { buildSourceArguments } from '../support/production-process.ts';

it('accounts for every capture after crashes, outages and lost callbacks', async () => {
  const nodeArguments = buildSourceArguments('src/main.ts');
  const { totals, violations } = await runDrill({ saleCount: 70, nodeArguments });
  expect(violations).toEqual([]);
  expect(totals.captureCount).toBeGreaterThanOrEqual(49);
}, 300_000);
