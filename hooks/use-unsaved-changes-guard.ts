import { StackActions, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { confirmDiscard } from '@/hooks/use-confirmation';

/** Asks before the user leaves a changed form. `closeScreen` leaves without asking, after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { closeScreen(): void } {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosing.current) navigation.dispatch(data.action);
    else confirmDiscard(() => navigation.dispatch(data.action));
  });

  return {
    closeScreen() {
      isClosing.current = true;
      // Names the route, because a reminder tap may have opened Review above this screen.
      navigation.dispatch({
        ...StackActions.pop(),
        source: route.key,
        target: navigation.getState().key,
      });
    },
  };
}
