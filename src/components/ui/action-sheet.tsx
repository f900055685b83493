import type { ReactElement } from 'react';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** A `false` entry is skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu within reach of the thumb. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet layout="rows" title={title} onClose={onClose}>
      {actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              color={action.isDestructive ? 'error' : undefined}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
