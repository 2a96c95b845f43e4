import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export interface DiscardGuard {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

/** Defers leaving the screen while `isDirty`. Pass the result to `DiscardSheet`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // The app resets the stack when access to a device is lost; the input cannot be saved then.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setDeferredAction(action);
    }
  });

  function dispatchDeferredAction(): void {
    setDeferredAction(null);
    if (deferredAction) {
      navigation.dispatch(deferredAction);
    }
  }

  return {
    isOpen: deferredAction !== null,
    onClose: () => setDeferredAction(null),
    onConfirm: dispatchDeferredAction,
  };
}
