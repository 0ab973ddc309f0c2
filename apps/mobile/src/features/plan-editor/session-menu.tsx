import {
  duplicateSession,
  listWeekSessions,
  moveSession,
  nameSchema,
  PLAN_LIMITS,
  removeSession,
  type Session,
  updateSession,
} from '@hangboard/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Feather from 'lucide-react-native/icons/feather';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { ActionSheet } from '../../ui/action-sheet';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { usePlanEditor } from './editor-context';

interface SessionSheetProps {
  session: Session;
  onDismiss: () => void;
}

function RenameSheet({ session, onDismiss }: SessionSheetProps): ReactNode {
  const { editPlan } = usePlanEditor();
  const [text, setText] = useState(session.title);
  const { data: title, error } = nameSchema.safeParse(text.trim());

  function rename(): void {
    if (title === undefined) return;
    editPlan((draft) => updateSession(draft, session.id, { title }));
    onDismiss();
  }

  return (
    <Sheet
      title="Rename session"
      onDismiss={onDismiss}
      footer={<Button label="Rename" onPress={rename} />}
    >
      <TextField
        label="Session name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={rename}
        error={error?.issues[0]?.message}
        selectTextOnFocus
        returnKeyType="done"
      />
    </Sheet>
  );
}

function SessionActionSheet({
  session,
  onRename,
  onDismiss,
}: SessionSheetProps & { onRename: () => void }): ReactNode {
  const { createId } = useServices();
  const { plan, editPlan } = usePlanEditor();
  const weekSessions = listWeekSessions(plan, session.week);
  const { id, isDeload } = session;

  return (
    <ActionSheet
      title={session.title}
      onDismiss={onDismiss}
      actions={[
        { title: 'Rename', icon: Pencil, onPress: onRename },
        weekSessions.length < PLAN_LIMITS.sessionsPerWeek.max && {
          title: 'Duplicate',
          icon: Copy,
          onPress: () => editPlan((draft) => duplicateSession(draft, id, createId)),
        },
        session !== weekSessions[0] && {
          title: 'Move up',
          icon: ArrowUp,
          onPress: () => editPlan((draft) => moveSession(draft, id, -1)),
        },
        session !== weekSessions.at(-1) && {
          title: 'Move down',
          icon: ArrowDown,
          onPress: () => editPlan((draft) => moveSession(draft, id, 1)),
        },
        {
          title: isDeload ? 'Mark as a normal session' : 'Mark as a deload',
          subtitle: "A deload is a lighter session. It won't raise your loads.",
          icon: Feather,
          onPress: () => editPlan((draft) => updateSession(draft, id, { isDeload: !isDeload })),
        },
        {
          title: 'Delete session',
          icon: Trash,
          isDestructive: true,
          onPress: () => editPlan((draft) => removeSession(draft, id)),
        },
      ]}
    />
  );
}

export function SessionMenu({ session }: { session: Session }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const sheetProps = { session, onDismiss: () => setOpenSheet(null) };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${session.title}`}
        backgroundColor="surfaceRaised"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'rename' && <RenameSheet {...sheetProps} />}
      {openSheet === 'menu' && (
        <SessionActionSheet {...sheetProps} onRename={() => setOpenSheet('rename')} />
      )}
    </>
  );
}
