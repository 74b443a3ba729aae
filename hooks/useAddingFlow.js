import { useNavigation, useRouter } from 'expo-router';
import { useLeaveDraft } from '../contexts/DraftContext';

// The screens that a code passes through on its way in.
const ADDING_ROUTES = ['scan', 'quick-scan', 'generate', 'save', 'review'];

// The steps by which codes come in. The `destination` travels with them, as route parameters:
//   categoryId  the category to offer first
//   storyId     the story that they join, after the saved codes in `picked` (ids, with commas)
//   replaceId   the code that the new one replaces
export function useAddingFlow(destination = {}) {
  const router = useRouter();
  const navigation = useNavigation();
  const leaveDraft = useLeaveDraft();
  const goTo = (pathname) => router.navigate({ pathname, params: destination });

  return {
    scan: () => goTo('/scan'),
    type: () => goTo('/generate'),
    scanAgain: (params = destination) => router.dismissTo({ pathname: '/scan', params }),

    // The draft has a `code`, and may have a pass's `description` or a still's `isSwapped`.
    save(draft) {
      leaveDraft(draft);
      goTo('/save');
    },

    // Takes what `readFiles` resolves to.
    review(found) {
      leaveDraft(found);
      goTo('/review');
    },

    // Goes back to the screen from which the owner set out.
    returnToOrigin() {
      const { routes } = navigation.getState();
      const origin = routes.findLast(
        ({ name }) => !ADDING_ROUTES.includes(name) && !name.endsWith('add-scenes'),
      );
      navigation.popTo(origin.name, origin.params);
    },
  };
}
