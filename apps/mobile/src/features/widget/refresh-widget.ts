import { hasPaidAccess } from '@hangboard/core';

import type { Services } from '../../services/services';
import type { WidgetContent } from '../../services/widget/widget-service';
import { COLORS_BY_SCHEME } from '../../ui/tokens';
import { addCheckIn } from '../habits/habit-repository';
import { readWidgetSource, type WidgetContext } from './read-widget-source';

/** Stores the widget's taps as check-ins, then sends it the current data. */
export async function refreshWidget(
  { clock, database, widget }: Pick<Services, 'clock' | 'database' | 'widget'>,
  context: WidgetContext,
): Promise<void> {
  const hasAccess = hasPaidAccess(context.entitlement, clock.getNowMs());
  const taps = (await widget.listTaps()).filter((tap) => hasAccess || !tap.needsConfirmation);
  if (taps.length > 0) {
    await database.write(async (transaction) => {
      for (const tap of taps) await addCheckIn(transaction, tap);
    });
  }
  // The widget forgets a tap only here, after the commit. Importing one twice has no effect.
  const source = await readWidgetSource(database, context);
  await widget.update({ source, palettes: COLORS_BY_SCHEME as WidgetContent['palettes'] }, taps);
}
