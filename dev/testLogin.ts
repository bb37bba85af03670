/** The account that `npm run dev` creates. Tests use its password for their own accounts. */
export const TEST_LOGIN = { email: 'demo@example.com', password: 'quotepin-demo' };
