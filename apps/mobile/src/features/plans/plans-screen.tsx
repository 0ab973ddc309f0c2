import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';

export function PlansScreen(): ReactNode {
  return <Screen isTab header={<TabHeader title="Plans" />} />;
}
