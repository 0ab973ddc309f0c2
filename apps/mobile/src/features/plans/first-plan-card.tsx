import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useDefaultBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';

const BOARD_MAX_HEIGHT = 110;

/** The empty state of Home and of the Plans tab. */
export function FirstPlanCard({ title }: { title: string }): ReactNode {
  const router = useRouter();
  const openPlanEditor = useOpenPlanEditor();
  const { data: board, isPending } = useDefaultBoard();
  // The buttons must not move when the board arrives.
  if (isPending) return null;
  return (
    <Card>
      <EmptyState
        illustration={board && <BoardView board={board} maxHeight={BOARD_MAX_HEIGHT} />}
        title={title}
        message="Answer five questions and get weeks of sessions that fit your board."
      >
        <Button icon={Sparkles} label="Generate" onPress={() => router.navigate('/generate')} />
        <Button variant="secondary" icon={Plus} label="Create" onPress={() => openPlanEditor()} />
      </EmptyState>
    </Card>
  );
}
