import { BUILT_IN_BOARD_SUMMARIES } from '@hangboard/boards';
import { type CustomBoard, searchBoards } from '@hangboard/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { QueryState } from '../../ui/query-state';
import { TextField } from '../../ui/text-field';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { BoardCard } from './board-card';
import type { ListedBoard } from './board-labels';
import { useCustomBoards } from './board-queries';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'wood', label: 'Wood' },
  { value: 'resin', label: 'Resin' },
  { value: 'portable', label: 'Portable' },
] as const;
type BoardFilter = (typeof FILTER_OPTIONS)[number]['value'];

const MAX_QUERY_LENGTH = 120;

/** Returns the user's boards, then the built-in board `pinnedBoardId`, then the catalog's order. */
function filterBoards(
  customBoards: CustomBoard[],
  filter: BoardFilter,
  pinnedBoardId: string | null | undefined,
): ListedBoard[] {
  if (filter === 'mine') return customBoards;
  const builtInBoards = BUILT_IN_BOARD_SUMMARIES.filter(
    ({ material, mount }) => filter === 'all' || filter === material || filter === mount,
  );
  return [
    ...(filter === 'all' ? customBoards : []),
    ...builtInBoards.filter(({ id }) => id === pinnedBoardId),
    ...builtInBoards.filter(({ id }) => id !== pinnedBoardId),
  ];
}

interface BoardListProps {
  selectedBoardId: string | null | undefined;
  onSelect: (boardId: string) => void;
  /** Called before the list opens another screen. An overlay that contains the list closes here. */
  onNavigate?: () => void;
}

/** Search, filters and every board. It scrolls itself, and brings its own screen margins. */
export function BoardList({ selectedBoardId, onSelect, onNavigate }: BoardListProps): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const customBoardsQuery = useCustomBoards();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<BoardFilter>('all');
  // Only the initial selection moves to the top, so that a tap does not reorder the list.
  const [pinnedBoardId] = useState(selectedBoardId);
  const listRef = useRef<FlashListRef<ListedBoard>>(null);

  const customBoardCount = customBoardsQuery.data?.length;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, customBoardCount]);

  function openScreen(path: string): void {
    onNavigate?.();
    router.navigate(path);
  }

  function addBoard(): void {
    // The new board must be in the list when the user returns.
    setQuery('');
    setFilter(filter === 'mine' ? 'mine' : 'all');
    openScreen('/boards/new');
  }

  function renderFooter(boardCount: number): ReactNode {
    const hasQuery = query.trim() !== '';
    const emptyTitle = hasQuery ? 'No board found' : 'No boards of your own yet';
    return (
      <EmptyState
        icon={boardCount === 0 ? Camera : undefined}
        title={boardCount === 0 ? emptyTitle : 'Yours is not here?'}
        message="Take a photo of any board and mark its grips. It takes about a minute."
      >
        <Button
          variant={boardCount === 0 ? 'primary' : 'secondary'}
          icon={Camera}
          label="Add my board"
          onPress={addBoard}
        />
        {boardCount === 0 && hasQuery && filter !== 'all' && (
          <Button variant="secondary" label="Search all boards" onPress={() => setFilter('all')} />
        )}
      </EmptyState>
    );
  }

  return (
    <Column gap="sm" isFlexible>
      <Column gap="sm" style={styles.controls}>
        <TextField
          label="Search boards"
          isLabelHidden
          placeholder="Search by name or maker"
          icon={Search}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            query !== '' && (
              <IconButton
                icon={X}
                label="Clear search"
                color="textMuted"
                backgroundColor={null}
                onPress={() => setQuery('')}
                style={styles.clearButton}
              />
            )
          }
        />
        <ChipGroup
          label="Filter boards"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
          isScrollable
        />
      </Column>
      <QueryState query={customBoardsQuery}>
        {(customBoards) => {
          const boards = searchBoards(filterBoards(customBoards, filter, pinnedBoardId), query);
          return (
            <FlashList
              ref={listRef}
              data={boards}
              extraData={selectedBoardId}
              keyExtractor={(board) => board.id}
              getItemType={(board) => ('slug' in board ? 'builtIn' : 'custom')}
              renderItem={({ item: board }) => (
                <BoardCard
                  board={board}
                  isSelected={board.id === selectedBoardId}
                  onSelect={() => onSelect(board.id)}
                  onOpenDetails={() => openScreen(`/boards/${board.id}`)}
                />
              )}
              ListFooterComponent={<>{renderFooter(boards.length)}</>}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              automaticallyAdjustKeyboardInsets
              contentContainerStyle={{
                paddingHorizontal: SCREEN_MARGIN,
                paddingBottom: SPACING.xl + insets.bottom,
              }}
            />
          );
        }}
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN },
  clearButton: { marginRight: -SPACING.md },
});
