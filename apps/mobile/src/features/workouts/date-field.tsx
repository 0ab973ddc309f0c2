import type { DateRange } from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useDateLabels } from '../progress/use-date-labels';
import { getMonthRange, MonthCalendar } from './month-calendar';

interface DateFieldProps {
  date: string;
  onChange: (date: string) => void;
}

/** Picks today or an earlier date. */
export function DateField({ date, onChange }: DateFieldProps): ReactNode {
  const { formatPastDate } = useDateLabels();
  const [shownMonth, setShownMonth] = useState<DateRange | null>(null);
  return (
    <>
      <ListRow
        title="Date"
        value={formatPastDate(date)}
        onPress={() => setShownMonth(getMonthRange(date))}
      />
      {shownMonth && (
        <Sheet title="When did you train?" onDismiss={() => setShownMonth(null)}>
          <MonthCalendar
            month={shownMonth}
            onMonthChange={setShownMonth}
            selectedDate={date}
            onDatePress={(pressedDate) => {
              onChange(pressedDate);
              setShownMonth(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
