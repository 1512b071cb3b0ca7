import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { readEnvFile } from '../../src/settings/env-file.ts';
import { loadSecretKey } from '../../src/settings/secret-key.ts';
import { readSettings } from '../../src/settings/settings.ts';
import { tempDir } from '../support/temp-dir.ts';

function read(content) {
  const file = path.join(tempDir(), '.env');
  fs.writeFileSync(file, content);
  return readEnvFile(file);
}

describe('.env', () => {
  const text = 'PORT=4000 # ours\n\n# Mail\nMAIL_FROM="Peña #1 <a@example.com>"\nDATA_DIR=C:\\new\\data\n';

  it.each([
    ['plainly', text],
    ['with CRLF and a byte order mark', `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['as UTF-16 by PowerShell', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['with export, spaces and lower case', text.replace('PORT=', '  export port = ')],
  ])('reads the same when saved %s', async (_form, content) => {
    expect(await read(content)).toEqual({
      PORT: '4000',
      MAIL_FROM: 'Peña #1 <a@example.com>',
      DATA_DIR: 'C:\\new\\data',
    });
  });

  it.each([
    ['PORT=1\nPUBLIC_URL https://chat.example.com', /Line 2 .* NAME=value/],
    ['SECRET_KEY=abc#def', /Line 1 .* in quotes/],
    ['MAIL_FROM=“a@example.com”', /Line 1 .* curly quotes/],
    [Buffer.from(text, 'latin1'), /Line 4 .* UTF-8/],
  ])('names the line that would be misread (%#)', async (content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });

  it('may be absent', async () => {
    expect(await readEnvFile(path.join(tempDir(), '.env'))).toEqual({});
  });

  it("the example's settings are valid once a key is added", async () => {
    const example = fs.readFileSync(new URL('../../../../.env.example', import.meta.url), 'utf8');
    const env = await read(example.replace(/^# (?=[A-Z_]+=)/gm, ''));
    expect(readSettings({ ...env, SECRET_KEY: 'k'.repeat(32) }).mode).toBe('live');
  });
});

describe('the secret key', () => {
  it('is made once, for its owner alone, however many ask together', async () => {
    const settings = { dataDir: path.join(tempDir(), 'data'), secretKey: null };
    const keys = await Promise.all(Array.from({ length: 20 }, () => loadSecretKey(settings)));
    expect(new Set([...keys, await loadSecretKey(settings)]).size).toBe(1);
    expect(fs.readdirSync(settings.dataDir)).toEqual(['secret-key']);
    expect(fs.statSync(path.join(settings.dataDir, 'secret-key')).mode & 0o777).toBe(0o600);
  });

  it('is not written to disk when it is a setting', async () => {
    const dataDir = tempDir();
    expect(await loadSecretKey({ dataDir, secretKey: 'k'.repeat(32) })).toBe('k'.repeat(32));
    expect(fs.readdirSync(dataDir)).toEqual([]);
  });

  it('is not replaced when its file is damaged', async () => {
    const dataDir = tempDir();
    fs.writeFileSync(path.join(dataDir, 'secret-key'), '');
    await expect(loadSecretKey({ dataDir, secretKey: null })).rejects.toThrow('does not hold a whole key');
  });
});
