import { StartupError } from '../common/errors.ts';
import type { ValueKind } from './values.ts';

export type Environment = Record<string, string | undefined>;

/** Gathers every problem, so that one start names them all. A value is never quoted: it may be a secret. */
export class SettingsReader {
  private readonly problems = new Set<string>();

  constructor(private readonly env: Environment) {}

  has(name: string): boolean {
    return Boolean(this.env[name]?.trim());
  }

  read<T>(name: string, kind: ValueKind<T>): T | null {
    const text = this.env[name]?.trim();
    if (!text) return null;
    const value = kind.parse(text);
    if (value === undefined) this.report(`${name} must be ${kind.expected}.`);
    return value ?? null;
  }

  require(names: string[], reason: string): void {
    for (const name of names) if (!this.has(name)) this.report(`${name} is missing: ${reason}.`);
  }

  report(problem: string): void {
    this.problems.add(problem);
  }

  finish(): void {
    if (this.problems.size === 0) return;
    const lines = [...this.problems].map((problem) => `  - ${problem}`);
    throw new StartupError(['Correct these settings, in the environment or in .env:', ...lines].join('\n'));
  }
}
