import { formatLocalDate } from '@hangboard/core';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { DeviceLocale } from './locale';
import type { Services } from './services';
import { useServices } from './services-context';

const MS_PER_MINUTE = 60_000;

interface Calendar extends DeviceLocale {
  today: string;
}

const CalendarContext = createContext<Calendar | null>(null);

function readCalendar({ clock, locale }: Services): Calendar {
  const deviceLocale = locale.getLocale();
  return { ...deviceLocale, today: formatLocalDate(clock.getNowMs(), deviceLocale.timeZone) };
}

/** Keeps the local date and the locale current: at midnight, on foreground and after travel. */
export function CalendarProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [calendar, setCalendar] = useState(() => readCalendar(services));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    // Midnight falls on a whole minute in every time zone, so one check a minute is exact.
    function refreshCalendar(): void {
      const latest = readCalendar(services);
      setCalendar((shown) => (JSON.stringify(shown) === JSON.stringify(latest) ? shown : latest));
      clearTimeout(timeout);
      const msToNextMinute = MS_PER_MINUTE - (services.clock.getNowMs() % MS_PER_MINUTE);
      timeout = setTimeout(refreshCalendar, msToNextMinute);
    }

    refreshCalendar();
    const unsubscribe = services.appState.subscribe(refreshCalendar);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [services]);

  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

export function useCalendar(): Calendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar requires a CalendarProvider');
  return calendar;
}

/** Returns the local date as `YYYY-MM-DD`. */
export function useToday(): string {
  return useCalendar().today;
}
