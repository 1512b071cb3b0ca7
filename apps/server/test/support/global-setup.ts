import { buildCommand } from '../operations/support/command.ts';
import { missingPrograms } from './programs.ts';

export default function setUp() {
  for (const program of missingPrograms())
    console.warn(`There is no ${program}, so the tests that need it are SKIPPED.`);
  buildCommand();
}
