import fs from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'dotenv';
import { nullIfMissing } from '../common/disk.ts';
import { StartupError } from '../common/errors.ts';

export type Environment = Record<string, string | undefined>;

/** The settings in a .env file, or none if there is no such file. */
export async function readEnvFile(file: string): Promise<Environment> {
  const bytes = await fs.readFile(file).catch(nullIfMissing);
  const text = bytes ? legacyHookDecode(bytes, 'utf-8') : '';
  if (text.includes('\0')) throw new StartupError(`${file} is not UTF-8 text. Save it as UTF-8.`);
  text.split(/\r\n?|\n/).forEach((line, index) => {
    const problem = problemOf(line.trim());
    if (problem) throw new StartupError(`Line ${index + 1} of ${file} ${problem}.`);
  });
  return Object.fromEntries(Object.entries(parse(text)).map(([name, value]) => [name.toUpperCase(), value]));
}

/** The parser passes over these in silence, which would lose a setting or cut a secret short. */
function problemOf(line: string): string | null {
  if (line === '' || line.startsWith('#')) return null;
  if (Object.keys(parse(line)).length === 0) return 'is not of the form NAME=value';
  if (line.includes('\uFFFD')) return 'is not UTF-8 text. Save the file as UTF-8';
  if (/^[^=]*=\s*[“”‘’]/.test(line)) return 'has curly quotes. Use straight ones';
  if (/^[^=]*=\s*[^\s"'`#][^#]*(?<!\s)#/.test(line)) return 'has a # in its value. Put the value in quotes';
  return null;
}
