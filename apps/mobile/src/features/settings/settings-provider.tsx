import { type ReactNode, useMemo } from 'react';

import { useLocalValue } from '../../database/database-hooks';
import { useCalendar } from '../../services/calendar-context';
import { createFormatters } from '../../ui/formatters';
import { ColorSchemeContext, useSystemColorScheme } from '../../ui/theme';
import { FormattersContext } from '../../ui/use-formatters';
import { applyDefaultSettings, SettingsContext, STORED_SETTINGS } from './settings';

/** Supplies the settings, with the theme and formatters that follow from them, once loaded. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { languageTag, timeZone, weightUnit: localeWeightUnit } = useCalendar();
  const systemColorScheme = useSystemColorScheme();
  const { data: storedSettings, error } = useLocalValue(STORED_SETTINGS);
  const settings = useMemo(
    () => applyDefaultSettings(storedSettings ?? null, localeWeightUnit),
    [storedSettings, localeWeightUnit],
  );
  const formatters = useMemo(
    () => createFormatters({ languageTag, timeZone }, settings.weightUnit),
    [languageTag, timeZone, settings.weightUnit],
  );

  if (storedSettings === undefined && error) throw error;
  if (storedSettings === undefined) return null;
  return (
    <SettingsContext value={settings}>
      <FormattersContext value={formatters}>
        <ColorSchemeContext
          value={settings.theme === 'system' ? systemColorScheme : settings.theme}
        >
          {children}
        </ColorSchemeContext>
      </FormattersContext>
    </SettingsContext>
  );
}
