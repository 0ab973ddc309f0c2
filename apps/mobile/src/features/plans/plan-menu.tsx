import type { Plan } from '@hangboard/core';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ActionSheet } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import type { ColorName } from '../../ui/tokens';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';
import { usePlanActions } from './use-plan-actions';

interface PlanMenuProps {
  plan: Plan;
  isActive: boolean;
  backgroundColor?: ColorName;
  onDeleted?: () => void;
}

export function PlanMenu({ plan, isActive, backgroundColor, onDeleted }: PlanMenuProps): ReactNode {
  const router = useRouter();
  const openPlanEditor = useOpenPlanEditor();
  const { activate, duplicate, confirmDelete } = usePlanActions();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${plan.name}`}
        backgroundColor={backgroundColor}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={plan.name}
          onDismiss={() => setIsOpen(false)}
          actions={[
            !isActive && {
              title: 'Set active',
              icon: CirclePlay,
              onPress: () => void activate(plan),
            },
            { title: 'Edit', icon: Pencil, onPress: () => openPlanEditor({ planId: plan.id }) },
            { title: 'Duplicate', icon: Copy, onPress: () => void duplicate(plan) },
            {
              title: 'Change board',
              icon: ArrowLeftRight,
              onPress: () => router.navigate(`/plans/${plan.id}/board`),
            },
            {
              title: 'Share',
              icon: Share,
              onPress: () => router.navigate(`/plans/${plan.id}/share`),
            },
            {
              title: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => void confirmDelete(plan, onDeleted),
            },
          ]}
        />
      )}
    </>
  );
}
