import { parseArgs } from 'node:util';
import { z } from 'zod';
import { systemClock } from '../adapters/clock.ts';
import { readDatabaseUrl } from '../config.ts';
import { connectDatabase } from '../db/connection.ts';
import { OPERATOR_ROLES } from '../db/schema/operators.ts';
import { emailSchema } from '../http/field-schemas.ts';
import { parseInput } from '../http/parse-input.ts';
import { createLogger } from '../logger.ts';
import { saveOperator } from '../modules/operators/save-operator.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, role: { type: 'string' } },
  });
  const input = parseInput(z.object({ email: emailSchema, role: z.enum(OPERATOR_ROLES) }), values);
  const { db, pool } = connectDatabase(readDatabaseUrl(process.env), createLogger('error'));
  const { apiKey } = await saveOperator({ db, clock: systemClock }, input);
  await pool.end();
  console.log(
    `API key of ${input.role} ${input.email}; any earlier key no longer works:\n${apiKey}`,
  );
});
