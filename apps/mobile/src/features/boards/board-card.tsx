import { getBoardImages } from '@hangboard/boards/images';
import { formatBoardName } from '@hangboard/core';
import { Image } from 'expo-image';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { formatBoardFacts, type ListedBoard } from './board-labels';
import { CustomBoardImage } from './custom-board-image';

const MAX_IMAGE_HEIGHT = 132;

interface BoardCardProps {
  board: ListedBoard;
  isSelected: boolean;
  onSelect: () => void;
  onOpenDetails: () => void;
}

export function BoardCard({
  board,
  isSelected,
  onSelect,
  onOpenDetails,
}: BoardCardProps): ReactNode {
  const colors = useColors();
  const name = formatBoardName(board);
  const facts = formatBoardFacts(board);
  return (
    <View style={styles.item}>
      <Card
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${facts}`}
        isHighlighted={isSelected}
        onPress={onSelect}
      >
        <View style={[styles.frame, { maxWidth: MAX_IMAGE_HEIGHT * board.aspectRatio }]}>
          <View style={{ aspectRatio: board.aspectRatio }}>
            {'slug' in board ? (
              <Image
                source={getBoardImages(board.slug).thumbnail}
                accessibilityLabel=""
                recyclingKey={board.slug}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <CustomBoardImage board={board} />
            )}
          </View>
        </View>
        <Row gap="sm" style={styles.caption}>
          <Column isFlexible>
            <Text variant="headline">{name}</Text>
            <Text variant="caption" color="textMuted">
              {facts}
            </Text>
          </Column>
          {isSelected && <CircleCheck size={24} color={colors.accent} style={styles.check} />}
        </Row>
      </Card>
      <IconButton
        icon={Info}
        label={`Details of ${name}`}
        color="textMuted"
        backgroundColor={null}
        onPress={onOpenDetails}
        style={styles.detailsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
  frame: { width: '100%', alignSelf: 'center' },
  caption: { paddingRight: TOUCH_TARGET_SIZE - SPACING.sm },
  check: { alignSelf: 'flex-end', marginBottom: SPACING.sm },
  detailsButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.lg - 2 },
});
