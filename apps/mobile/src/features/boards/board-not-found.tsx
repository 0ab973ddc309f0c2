import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useGoBack } from '../../ui/use-go-back';

export function BoardNotFound(): ReactNode {
  const goBack = useGoBack();
  return (
    <EmptyState
      icon={SearchX}
      title="Board not found"
      message="It may have been deleted on another phone."
    >
      <Button variant="secondary" label="Go back" onPress={goBack} />
    </EmptyState>
  );
}
