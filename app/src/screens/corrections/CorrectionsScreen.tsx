import {mdiClockEditOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ListRow} from 'components/ListRow';
import {CorrectionDetail} from 'components/requests/CorrectionDetail';
import {RequestChip} from 'components/requests/RequestChip';
import {ListScreen} from 'layouts/ListScreen';
import {SplitView, useSelected} from 'layouts/SplitView';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {useCorrections} from 'store/corrections';
import {usePerson} from 'store/employees';
import {useMay} from 'store/session/hooks';

export default function CorrectionsScreen({
  route,
  navigation,
}: ScreenProps<'Corrections'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const employeeId = route.params?.employeeId;
  const mayAsk = useMay('request.make', employeeId);
  const ask = {
    label: t('attendance.requestCorrection'),
    onPress: () => navigation.navigate('NewCorrection', {employeeId}),
  };
  const {selected, open} = useSelected((id) =>
    navigation.navigate('Correction', {id}),
  );

  return (
    <SplitView
      list={
        <ListScreen
          title={t('common.menu.Corrections')}
          subtitle={usePerson(employeeId)?.name}
          list={useCorrections({query: {employeeId}})}
          floating={mayAsk && ask}
          empty={{
            icon: mdiClockEditOutline,
            title: t('corrections.empty'),
            message: mayAsk ? t('corrections.emptyHint') : undefined,
          }}
          renderItem={({id, type, time, date, reason, status}) => (
            <ListRow
              title={t(`corrections.punchAt.${type}`, {time})}
              subtitle={reason}
              date={format.date(date)}
              trailing={<RequestChip status={status} />}
              selected={id === selected}
              onPress={() => open(id)}
            />
          )}
        />
      }
      detail={selected && <CorrectionDetail key={selected} id={selected} />}
      placeholder={{icon: mdiClockEditOutline, title: t('corrections.pick')}}
    />
  );
}
