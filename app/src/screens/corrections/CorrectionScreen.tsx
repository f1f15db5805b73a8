import type {ScreenProps} from 'navigation/routes';
import {CorrectionDetail} from './components/CorrectionDetail';

export default function CorrectionScreen({route}: ScreenProps<'Correction'>) {
  return <CorrectionDetail key={route.params.id} id={route.params.id} />;
}
