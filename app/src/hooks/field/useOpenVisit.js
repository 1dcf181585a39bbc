import { useNavigation } from '@react-navigation/native';

/** Opens Visit run straight above Today, so that Back does not return to the steps of a Quick Check-In. */
export function useOpenVisit() {
  const navigation = useNavigation();
  return (id) => navigation.reset({ index: 1, routes: [{ name: 'Today' }, { name: 'VisitRun', params: { id } }] });
}
