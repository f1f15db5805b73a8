import {useLeaveGuard} from 'lib/forms/useLeaveGuard';
import {useImport} from 'store/import/useImport';
import {ColumnsStep} from './components/ColumnsStep';
import {DatesStep} from './components/DatesStep';
import {DoneStep} from './components/DoneStep';
import {PickStep} from './components/PickStep';
import {PreviewStep} from './components/PreviewStep';

export default function EmployeeImportScreen() {
  const flow = useImport();
  const {stage} = flow;
  useLeaveGuard(stage.step !== 'pick' && stage.step !== 'done');

  switch (stage.step) {
    case 'pick':
      return <PickStep flow={flow} />;
    case 'columns':
      return <ColumnsStep flow={flow} {...stage} />;
    case 'dates':
      return <DatesStep flow={flow} {...stage} />;
    case 'preview':
      return <PreviewStep flow={flow} {...stage} />;
    case 'done':
      return <DoneStep flow={flow} {...stage} />;
  }
}
