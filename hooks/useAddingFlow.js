import { useNavigation } from 'expo-router';

// The screens that a code passes through on its way in.
const ADDING_ROUTES = ['scan', 'quick-scan', 'generate', 'save'];

// Returns a function that goes back to the screen from which the owner set out to add a code.
export function useReturnToOrigin() {
  const navigation = useNavigation();

  return () => {
    const { routes } = navigation.getState();
    const origin = routes.findLast(({ name }) => !ADDING_ROUTES.includes(name));
    navigation.popTo(origin.name, origin.params);
  };
}
