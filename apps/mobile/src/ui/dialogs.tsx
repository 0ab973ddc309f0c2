import { createContext, type ReactNode, use, useMemo, useState } from 'react';

import { Button, type ButtonVariant } from './button';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { ColorSchemeContext } from './theme';
import type { ColorScheme } from './tokens';

interface DialogContent {
  title: string;
  message?: string;
  cancelLabel?: string;
  /** Overrides the app's theme, for dialogs over the runner. */
  colorScheme?: ColorScheme;
}

interface ChoiceRequest<Value> extends DialogContent {
  options: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

interface ConfirmationRequest extends DialogContent {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with the chosen option's value, or with null when cancelled. */
  askChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  askConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  showMessage: (content: DialogContent) => Promise<void>;
}

interface PendingDialog extends ChoiceRequest<unknown> {
  resolve: (value: unknown) => void;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider');
  return dialogs;
}

function createDialogs(enqueueDialog: (dialog: PendingDialog) => void): Dialogs {
  function askChoice<Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      enqueueDialog({ ...request, resolve: (value) => resolve(value as Value | null) });
    });
  }
  return {
    askChoice,
    async askConfirmation({ confirmLabel, isDestructive, ...content }) {
      const variant = isDestructive ? 'destructive' : 'primary';
      const options = [{ value: true, label: confirmLabel, variant }] as const;
      return (await askChoice({ ...content, options })) ?? false;
    },
    async showMessage(content) {
      await askChoice({ cancelLabel: 'OK', ...content, options: [] });
    },
  };
}

/** Shows the requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const appColorScheme = use(ColorSchemeContext);
  const [queue, setQueue] = useState<PendingDialog[]>([]);
  const dialogs = useMemo(
    () =>
      createDialogs((dialog) =>
        setQueue((pending) => {
          // A double tap or a repeated failure asks the same question twice.
          if (!pending.some(({ title }) => title === dialog.title)) return [...pending, dialog];
          dialog.resolve(null);
          return pending;
        }),
      ),
    [],
  );
  const [dialog] = queue;

  function closeDialog(value: unknown): void {
    setQueue((pending) => pending.filter((queuedDialog) => queuedDialog !== dialog));
    dialog?.resolve(value);
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog && (
        <ColorSchemeContext value={dialog.colorScheme ?? appColorScheme}>
          <Sheet title={dialog.title} hasCloseButton={false} onDismiss={() => closeDialog(null)}>
            {dialog.message !== undefined && <Text color="textMuted">{dialog.message}</Text>}
            <Column gap="sm">
              {dialog.options.map(({ value, label, variant = 'secondary' }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => closeDialog(value)}
                />
              ))}
              <Button
                variant="secondary"
                label={dialog.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(null)}
              />
            </Column>
          </Sheet>
        </ColorSchemeContext>
      )}
    </DialogsContext>
  );
}
