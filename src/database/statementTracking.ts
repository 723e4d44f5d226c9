export type StatementListener = (sql: string) => void;

export type ChangeScope = 'settings' | 'all';

const WRITE_PATTERN = /\b(insert|update|delete|replace into)\b/i;
const SETTINGS_WRITE_PATTERN = /^(insert into|update) "settings"/;

/** Derives the scope of a change from its statements, so that no mutation has to declare it. */
export class ChangeTracker {
  private scope: ChangeScope | null = null;

  recordStatement(sql: string): void {
    if (this.scope !== 'all' && WRITE_PATTERN.test(sql)) {
      this.scope = SETTINGS_WRITE_PATTERN.test(sql) ? 'settings' : 'all';
    }
  }

  /** Returns 'settings' if that table, and no other, has been written since the previous call. */
  consumeScope(): ChangeScope {
    const scope = this.scope ?? 'all';
    this.scope = null;
    return scope;
  }
}

export function usesSettingsTable(sql: string): boolean {
  return /\bsettings\b/i.test(sql);
}
