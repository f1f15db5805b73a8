import type {ScreenProps} from 'navigation/routes';
import {tabNamed} from './tabs';

/** On a phone, one item of any tab. */
export default function ApprovalScreen({
  route,
  navigation,
}: ScreenProps<'Approval'>) {
  const {tab, id} = route.params;
  const {Detail} = tabNamed(tab);
  return <Detail key={id} id={id} onDecided={() => navigation.goBack()} />;
}
