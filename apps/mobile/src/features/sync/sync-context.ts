import type { Services } from '../../services/services';
import type { ActiveSession } from '../account/account-state';

export type SyncServices = Pick<
  Services,
  'api' | 'createId' | 'database' | 'photoStore' | 'tokenStore'
>;

/** It has no `database`: every access goes through `write`, which checks the session. */
export type SyncContext = ActiveSession & Pick<Services, 'api' | 'photoStore'>;
