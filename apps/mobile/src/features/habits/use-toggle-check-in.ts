import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { usePaidAccess } from '../purchases/use-paid-access';
import { addCheckIn, type CheckInKey, removeCheckIn } from './habit-repository';

/** Returns a function that adds a check-in, which is paid, or removes one, which is free. */
export function useToggleCheckIn(): (key: CheckInKey, isCheckedIn: boolean) => void {
  const { haptics } = useServices();
  const { requireAccess } = usePaidAccess();
  const { mutate: add } = useDatabaseMutation(addCheckIn);
  const { mutate: remove } = useDatabaseMutation(removeCheckIn);

  return (key, isCheckedIn) => {
    if (isCheckedIn) remove(key, { onSuccess: () => haptics.trigger('selection') });
    else requireAccess(() => add(key, { onSuccess: () => haptics.trigger('success') }));
  };
}
