import { runDrill } from './run-drill.ts';

const { totals, violations } = await runDrill({ saleCount: 1000, nodeArguments: ['dist/main.js'] });
console.table(totals);
console.log(
  violations.join('\n') || 'Every capture is a paid sale or a refund; the ledger balances.',
);
process.exitCode = violations.length > 0 ? 1 : 0;
