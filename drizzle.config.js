/** @type {import('drizzle-kit').Config} */
module.exports = {
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/db/schema/*.ts',
  out: './src/db/migrations',
};
