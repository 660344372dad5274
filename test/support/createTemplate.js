import { execFileSync } from 'node:child_process';

/** Migrates one database for the whole run. Each test file works on its own copy. */
export default function createTemplate() {
  process.env.TEMPLATE_DATABASE = `mahatta_test_${process.pid}`;
  // Jest loads modules as CommonJS, which the migration tool is not.
  execFileSync(process.execPath, ['test/support/migrateTemplate.js'], { stdio: 'inherit' });
}
