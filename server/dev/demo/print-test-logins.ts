import type { Dependencies } from '../../src/dependencies.ts';
import { saveOperator } from '../../src/modules/operators/save-operator.ts';
import { OPERATOR_LOGINS, PARTNER_LOGINS } from './test-logins.ts';

const EMAIL_COLUMN_WIDTH = 26;

/** Replaces the demo operators' API keys: a stored key is hashed and cannot be printed again. */
export async function printTestLogins(dependencies: Dependencies): Promise<void> {
  console.log('\nPartners (the sign-in code appears here and in the inbox)');
  for (const { email, summary } of Object.values(PARTNER_LOGINS)) {
    console.log(`  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${summary}`);
  }
  console.log('Operators (the API keys change on every start)');
  for (const login of Object.values(OPERATOR_LOGINS)) {
    const { apiKey } = await saveOperator(dependencies, login);
    console.log(`  ${login.email.padEnd(EMAIL_COLUMN_WIDTH)}${apiKey}`);
  }
  console.log();
}
