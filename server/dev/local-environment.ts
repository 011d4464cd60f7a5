/** The configuration that development, tests and benchmarks share. None of it is secret. */
export const LOCAL_ENVIRONMENT = {
  MAIL_FROM: 'Sacbé <hola@sacbe.example>',
  PAYMENT_GATEWAY_SECRET: 'local-gateway-secret',
  ENCRYPTION_KEY: Buffer.alloc(32, 'local').toString('base64'),
  OPERATOR_NAME: 'Sacbé Experiencias, S.A. de C.V.',
  OPERATOR_RFC: 'SBE260115AB3',
  SUPPORT_PHONE: '+529985550100',
};
