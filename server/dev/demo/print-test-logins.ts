import { OPERATOR_LOGINS, PARTNER_LOGINS } from './test-logins.ts';

const EMAIL_COLUMN_WIDTH = 26;

function printLogins(heading: string, logins: Record<string, { email: string; summary: string }>) {
  console.log(`\n${heading}`);
  for (const { email, summary } of Object.values(logins)) {
    console.log(`  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${summary}`);
  }
}

export function printTestLogins(): void {
  printLogins('App logins', PARTNER_LOGINS);
  printLogins('Console logins', OPERATOR_LOGINS);
  console.log('\nEach sign-in code is printed here and arrives in the inbox.\n');
}
