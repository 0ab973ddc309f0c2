import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Flame from 'lucide-react-native/icons/flame';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const BENEFITS: { icon: LucideIcon; text: string }[] = [
  { icon: AudioLines, text: 'A spoken timer, over your music' },
  { icon: Flame, text: 'Habit check-ins and streaks' },
  { icon: Medal, text: 'Medals for every milestone' },
];

export function PaywallBenefits(): ReactNode {
  const colors = useColors();
  return (
    <Column gap="sm">
      {BENEFITS.map(({ icon: Icon, text }) => (
        <Row key={text} gap="md">
          <Icon size={22} color={colors.accent} />
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
