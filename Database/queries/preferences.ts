// Reads and writes the preferences row.
import {
  ACCENTS,
  DEFAULT_PREFERENCES,
  FONT_SCALE,
  LANGUAGES,
  THEME_CHOICES,
  type Preferences,
} from '../../Rules/preferences';
import type { Sql, SqlValue } from '../../Services/Sql';
import { parseEnum, parseNumberInRange } from '../storedValues';

export async function loadPreferences(sql: Sql): Promise<Preferences> {
  const [row] = await sql.getRows<Record<string, SqlValue>>('SELECT * FROM preferences');
  if (!row) return DEFAULT_PREFERENCES;
  return {
    theme: parseEnum(row.theme, THEME_CHOICES, DEFAULT_PREFERENCES.theme),
    accent: parseEnum(row.accent, ACCENTS, DEFAULT_PREFERENCES.accent),
    fontScale: parseNumberInRange(row.font_scale, FONT_SCALE, FONT_SCALE.initial),
    language: parseEnum(row.language, LANGUAGES, null),
    isOnboarded: row.is_onboarded === 1,
    hasRemoteConsent: row.has_remote_consent === 1,
  };
}

export function savePreferences(sql: Sql, preferences: Preferences): Promise<void> {
  const { theme, accent, fontScale, language, isOnboarded, hasRemoteConsent } = preferences;
  return sql.runStatement(
    `INSERT OR REPLACE INTO preferences (id, theme, accent, font_scale, language, is_onboarded, has_remote_consent)
     VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [theme, accent, fontScale, language, Number(isOnboarded), Number(hasRemoteConsent)],
  );
}
