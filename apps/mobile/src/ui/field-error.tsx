import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  // VoiceOver has no live regions, so the message is announced explicitly.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant="caption" color="error" role="alert">
      {message}
    </Text>
  );
}
