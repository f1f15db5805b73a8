import {mdiCheckDecagramOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Person} from 'components/fields/PersonField';
import {ManagerFilter} from 'components/people/ManagerFilter';
import {Tabs} from 'components/Tabs';
import {ScreenFrame} from 'layouts/ScreenFrame';
import {SplitView} from 'layouts/SplitView';
import type {ScreenProps} from 'navigation/routes';
import {useWidth} from 'theme/useWidth';
import {tabs} from './tabs';
import {useOpenTab} from './useOpenTab';
import {useTabCounts} from './useTabCounts';

export default function ApprovalsScreen({
  route,
  navigation,
}: ScreenProps<'Approvals'>) {
  const {t} = useTranslation();
  const {desk} = useWidth();
  const [manager, setManager] = useState<Person | null>(null);
  const counts = useTabCounts(manager?.id);
  const {value: tab, List, Detail} = useOpenTab({route, navigation});
  const selected = desk ? route.params?.selected : undefined;
  const open = (id: string) =>
    desk
      ? navigation.setParams({tab, selected: id})
      : navigation.navigate('Approval', {tab, id});

  return (
    <SplitView
      list={
        <ScreenFrame
          wide
          title={t('common.menu.Approvals')}
          subtitle={
            manager ? t('approvals.teamOf', {name: manager.name}) : undefined
          }
          actions={<ManagerFilter value={manager} onChange={setManager} />}
          top={
            <Tabs
              tabs={tabs.map(({value}) => ({
                value,
                label: t(`approvals.tab.${value}`),
                count: counts?.[value],
              }))}
              value={tab}
              onChange={(next) =>
                navigation.setParams({tab: next, selected: undefined})
              }
            />
          }>
          <List
            key={manager?.id}
            managerId={manager?.id}
            selected={selected}
            open={open}
          />
        </ScreenFrame>
      }
      detail={selected && <Detail key={selected} id={selected} />}
      placeholder={{
        icon: mdiCheckDecagramOutline,
        title: t('approvals.pick'),
        message: t('approvals.pickHint'),
      }}
    />
  );
}
