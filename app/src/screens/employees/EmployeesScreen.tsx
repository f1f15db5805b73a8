import {mdiCardAccountDetailsOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {SplitView, useSelected} from 'layouts/SplitView';
import type {ScreenProps} from 'navigation/routes';
import {EmployeeList} from './components/list/EmployeeList';
import {useListView} from './components/list/useListView';
import {EmployeeRecord} from './components/record/EmployeeRecord';

export default function EmployeesScreen(props: ScreenProps<'Employees'>) {
  const {t} = useTranslation();
  const {navigation} = props;
  const view = useListView(props);
  const {selected, open} = useSelected((id) =>
    navigation.navigate('Employee', {id}),
  );
  return (
    <SplitView
      list={<EmployeeList view={view} openId={selected} onOpen={open} />}
      detail={
        selected && (
          <EmployeeRecord
            key={selected}
            id={selected}
            onOpen={open}
            onDeleted={() => navigation.setParams({selected: undefined})}
          />
        )
      }
      placeholder={{
        icon: mdiCardAccountDetailsOutline,
        title: t('employees.list.pick'),
        message: t('employees.list.pickHint'),
      }}
    />
  );
}
