// Reads and writes the playback settings.
import {
  DEFAULT_RECITATION_SETTINGS,
  REPEAT_COUNTS,
  SPEEDS,
  type RecitationSettings,
} from '../../Rules/recitation/settings';
import type { Sql } from '../../Services/Sql';

interface SettingsRow {
  speed: number;
  repeat_count: number | null;
  continues_to_next_surah: number;
}

export async function loadRecitationState(sql: Sql): Promise<{ settings: RecitationSettings }> {
  const defaults = DEFAULT_RECITATION_SETTINGS;
  const [row] = await sql.getRows<SettingsRow>('SELECT * FROM recitation_settings');
  if (!row) return { settings: defaults };
  return {
    settings: {
      speed: SPEEDS.includes(row.speed) ? row.speed : defaults.speed,
      repeatCount: REPEAT_COUNTS.includes(row.repeat_count) ? row.repeat_count : defaults.repeatCount,
      continuesToNextSurah: row.continues_to_next_surah === 1,
    },
  };
}

export function saveRecitationSettings(sql: Sql, settings: RecitationSettings): Promise<void> {
  return sql.runStatement(
    'INSERT OR REPLACE INTO recitation_settings (id, speed, repeat_count, continues_to_next_surah) VALUES (1, ?, ?, ?)',
    [settings.speed, settings.repeatCount, Number(settings.continuesToNextSurah)],
  );
}
