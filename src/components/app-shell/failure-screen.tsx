import type { ReactElement } from 'react';
import type { Action } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen, ScrollContent } from '../ui/screen';

interface FailureScreenProps {
  title: string;
  message: string;
  action?: Action;
}

/** Replaces the whole app, so it renders outside the navigator. */
export function FailureScreen({ title, message, action }: FailureScreenProps): ReactElement {
  return (
    <Screen header={null} footer={action && <Button {...action} />}>
      <ScrollContent>
        <EmptyState
          illustration="alert-circle-outline"
          color="error"
          title={title}
          message={message}
        />
      </ScrollContent>
    </Screen>
  );
}
