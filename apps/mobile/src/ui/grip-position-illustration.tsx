import type { GripPosition } from '@hangboard/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function GripPositionIllustration({
  size = 72,
}: {
  position: GripPosition;
  size?: number;
}): ReactNode {
  return <View style={{ width: size, height: size }} />;
}
