import {mdiCheckDecagramOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useManagerFilter} from 'components/people/useManagerFilter';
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
  const {managerId, header} = useManagerFilter();
  const counts = useTabCounts(managerId);
  const {value: tab, List, Detail} = useOpenTab({route, navigation});
  const {desk} = useWidth();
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
          {...header}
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
            key={managerId}
            managerId={managerId}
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
