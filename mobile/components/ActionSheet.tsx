import type { ReactNode } from 'react';
import { Row, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends RowProps {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** Put a destructive action last, in the `red` tone. Entries that are false are left out. */
  actions: readonly (SheetAction | false)[];
  /** A summary of what the actions apply to. */
  children?: ReactNode;
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      {children}
      {actions.map(
        (action, index) =>
          action && (
            <Row
              key={index}
              {...action}
              onPress={() => {
                sheet.onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
