import {payslipFileName, periodOf, type Payslip} from '@hrms/core';
import {
  mdiFileDocumentOutline,
  mdiTrayArrowDown,
  mdiTrayArrowUp,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import {IconAvatar} from 'components/Avatar';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {ListScreen} from 'layouts/ListScreen';
import {currentLanguage} from 'lib/i18n';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {download} from 'services/api/client';
import {usePerson} from 'store/employees';
import {usePayslips} from 'store/payslips';
import {useMay, useMe} from 'store/session/hooks';
import {DeletePayslip} from './components/DeletePayslip';

export default function PayslipsScreen({
  route,
  navigation,
}: ScreenProps<'Payslips'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const me = useMe();
  const employeeId = route.params?.employeeId;
  const mayManage = useMay('payslip.manage', employeeId);
  const person = usePerson(employeeId);
  const payslips = usePayslips({query: {employeeId}});
  const [openedId, setOpenedId] = useState<string>();
  const open = useAction((payslip: Payslip) => {
    setOpenedId(payslip.id);
    return download(
      'getPayslipFile',
      {params: {id: payslip.id}},
      {
        mime: 'application/pdf',
        fileName: payslipFileName(currentLanguage(), periodOf(payslip)),
      },
    );
  });
  const upload = {
    label: t('payslips.upload'),
    icon: mdiTrayArrowUp,
    onPress: () => navigation.navigate('PayslipUpload', {employeeId}),
  };

  return (
    <ListScreen
      title={t('common.menu.Payslips')}
      subtitle={person?.name}
      list={payslips}
      empty={{
        icon: mdiFileDocumentOutline,
        title: t('payslips.none'),
        message: t('payslips.noneHint'),
      }}
      floating={mayManage && upload}
      renderItem={(payslip) => (
        <ListRow
          title={format.month(periodOf(payslip))}
          subtitle={t('payslips.uploaded', {
            date: format.date(format.dateOf(payslip.uploadedAt)),
          })}
          leading={<IconAvatar icon={mdiFileDocumentOutline} />}
          trailing={
            open.busy && openedId === payslip.id ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={theme.color.brand}
              />
            ) : (
              <Icon path={mdiTrayArrowDown} />
            )
          }
          after={
            mayManage && (
              <DeletePayslip
                payslip={payslip}
                ownerName={(employeeId ? person : me)?.name ?? ''}
              />
            )
          }
          onPress={() => open.run(payslip)}
        />
      )}
    />
  );
}
