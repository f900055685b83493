import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { DiscardSheet } from './discard-sheet';

/** The header's back button and Android's send GO_BACK; the iOS swipe sends POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactNode;
  /** Goes back without asking, after a save. */
  closeScreen: () => void;
}

/** Asks before going back from a form with unsaved input. Other navigation passes through. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isSaved.current) {
      Keyboard.dismiss();
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });
  return {
    closeScreen() {
      isSaved.current = true;
      navigation.goBack();
    },
    discardSheet: blockedAction && (
      <DiscardSheet
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
