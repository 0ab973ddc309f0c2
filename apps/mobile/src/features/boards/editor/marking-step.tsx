import { customBoardSchema } from '@hangboard/core';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { useDatabaseMutation } from '../../../database/database-hooks';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useDialogs } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { TextField } from '../../../ui/text-field';
import { BlockingPlansSheet } from '../blocking-plans-sheet';
import { type BlockingPlans, saveCustomBoard } from '../board-repository';
import { clearBoardDraft, type DraftPhoto, NEW_BOARD_KEY } from './board-draft';
import { GripEditor } from './grip-editor';
import { PhotoFailureBanner } from './photo-failure-banner';
import type { DraftEditor } from './use-board-draft';
import type { PhotoImport } from './use-photo-import';

const boardFieldsSchema = customBoardSchema.pick({ name: true, maker: true, grips: true });

interface MarkingStepProps {
  editor: DraftEditor;
  photo: DraftPhoto;
  photoImport: PhotoImport;
  onSaved: () => void;
}

export function MarkingStep({ editor, photo, photoImport, onSaved }: MarkingStepProps): ReactNode {
  const { draft, draftKey, isRestored, updateDraft } = editor;
  const { askChoice } = useDialogs();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const nameRef = useRef<TextInput>(null);
  const makerRef = useRef<TextInput>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [blockingPlans, setBlockingPlans] = useState<BlockingPlans>([]);

  const fields = { name: draft.name.trim(), maker: draft.maker.trim() || null, grips: draft.grips };
  const { error } = boardFieldsSchema.safeParse(fields);
  const errors = error ? z.flattenError(error).fieldErrors : {};
  const visibleErrors = isSubmitted ? errors : {};

  const saving = useDatabaseMutation(async (transaction) => {
    const plans = await saveCustomBoard(transaction, { id: draft.id, ...fields, ...photo });
    if (plans.length === 0) await clearBoardDraft(transaction, draftKey);
    return plans;
  });

  function saveBoard(): void {
    setIsSubmitted(true);
    if (errors.grips) return scrollRef.current?.scrollTo({ y: 0 });
    if (errors.name) return nameRef.current?.focus();
    if (errors.maker) return makerRef.current?.focus();
    saving.mutate(undefined, {
      onSuccess: (plans) => (plans.length > 0 ? setBlockingPlans(plans) : onSaved()),
    });
  }

  async function replacePhoto(): Promise<void> {
    const source = await askChoice({
      title: 'Replace the photo',
      message: 'Your grips stay. Drag their markers into place afterwards.',
      options: [
        { value: 'camera', label: 'Take a photo' },
        { value: 'gallery', label: 'Choose from gallery' },
      ],
    });
    if (source === 'camera') photoImport.takePhoto();
    if (source === 'gallery') photoImport.choosePhoto();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const replaceButton = (
    <IconButton
      icon={Camera}
      label="Replace photo"
      disabled={photoImport.isBusy}
      onPress={() => void replacePhoto()}
    />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={draftKey === NEW_BOARD_KEY ? 'Mark your grips' : 'Edit board'}
          actions={replaceButton}
        />
      }
      footer={
        <Button
          label="Save board"
          isLoading={saving.isPending || photoImport.isBusy}
          onPress={saveBoard}
        />
      }
    >
      <PhotoFailureBanner failure={photoImport.failure} onChoosePhoto={photoImport.choosePhoto} />
      {isRestored && <Banner message="Your unsaved changes are back." />}
      <GripEditor
        key={photo.photoFileName}
        editor={editor}
        photo={photo}
        error={visibleErrors.grips?.[0]}
      >
        <TextField
          ref={nameRef}
          label="Board name"
          placeholder="For example, Garage board"
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          error={visibleErrors.name?.[0]}
          returnKeyType="done"
        />
        <TextField
          ref={makerRef}
          label="Maker (optional)"
          value={draft.maker}
          onChangeText={(maker) => updateDraft({ maker })}
          error={visibleErrors.maker?.[0]}
          autoCapitalize="words"
          returnKeyType="done"
        />
      </GripEditor>
      <BlockingPlansSheet
        subject="grip"
        plans={blockingPlans}
        onDismiss={() => setBlockingPlans([])}
      />
    </Screen>
  );
}
