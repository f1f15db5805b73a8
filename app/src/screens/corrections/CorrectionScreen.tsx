import {CorrectionDetail} from 'components/requests/CorrectionDetail';
import type {ScreenProps} from 'navigation/routes';

export default function CorrectionScreen({route}: ScreenProps<'Correction'>) {
  return <CorrectionDetail key={route.params.id} id={route.params.id} />;
}
