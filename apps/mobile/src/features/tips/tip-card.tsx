import { convertToEpochDay } from '@hangboard/core';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { ShortcutCard } from '../../ui/shortcut-card';
import { formatReadingTime, TIPS } from './tip-catalog';

/** Offers a different tip each day. */
export function TipCard(): ReactNode {
  const router = useRouter();
  const tip = TIPS[convertToEpochDay(useToday()) % TIPS.length];
  if (!tip) return null;
  return (
    <ShortcutCard
      icon={BookOpen}
      title={tip.title}
      subtitle={`Tip · ${formatReadingTime(tip)}`}
      onPress={() => router.push(`/tips/${tip.id}`)}
    />
  );
}
