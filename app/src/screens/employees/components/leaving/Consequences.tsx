import type {LeavingPreview} from '@hrms/core';
import {
  mdiAccountSwitchOutline,
  mdiAlertOutline,
  mdiArchiveOutline,
  mdiBeach,
  mdiCheckDecagramOutline,
  mdiLogout,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Column, Row} from 'components/Flex';
import {Icon} from 'components/Icon';
import {Notice} from 'components/Notice';
import {Loading} from 'components/States';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import type {Query} from 'store/api/query';
import {useMe} from 'store/session/hooks';

interface Props {
  employeeId: string;
  preview: Query<LeavingPreview>;
  /** Called before the correction form opens. */
  onLeave?: () => void;
}

function useConsequences(preview: LeavingPreview, own: boolean) {
  const {t} = useTranslation();
  const date = useFormat().date(preview.lastDay);
  const {successor} = preview;
  const counted = (
    kind:
      'reportsTo' | 'reportsToAdmins' | 'pending' | 'cancelled' | 'shortened',
    count: number,
  ) =>
    count > 0 &&
    t(`employees.leaving.effect.${kind}`, {count, name: successor?.name});
  return [
    {icon: mdiAlertOutline, text: own && t('employees.leaving.effect.self')},
    {
      icon: mdiLogout,
      text: t(
        `employees.leaving.effect.${preview.immediate ? 'now' : 'later'}`,
        {date},
      ),
    },
    {
      icon: mdiAccountSwitchOutline,
      text: counted(
        successor ? 'reportsTo' : 'reportsToAdmins',
        preview.reports,
      ),
    },
    {
      icon: mdiCheckDecagramOutline,
      text: counted('pending', preview.pendingItems),
    },
    {icon: mdiBeach, text: counted('cancelled', preview.leaveCancelled)},
    {icon: mdiBeach, text: counted('shortened', preview.leaveShortened)},
    {icon: mdiArchiveOutline, text: t('employees.leaving.effect.kept')},
  ].filter(({text}) => text);
}

function Effects({employeeId, onLeave, data}: Props & {data: LeavingPreview}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const effects = useConsequences(data, useMe().id === employeeId);
  // A deactivation that lies ahead waits for the punch-out.
  const date = data.immediate && data.openDate;
  return (
    <Column gap={3}>
      <Text bold>{t('employees.leaving.effects')}</Text>
      {effects.map(({icon, text}, index) => (
        <Row key={index} gap={3} align="flex-start">
          <Icon path={icon} size="small" />
          <Text grow>{text}</Text>
        </Row>
      ))}
      {date && (
        <Notice
          tone="warning"
          message={t('employees.leaving.openIn', {date: format.day(date)})}>
          <Button
            variant="link"
            label={t('employees.leaving.correct')}
            onPress={() => {
              onLeave?.();
              navigation.push('NewCorrection', {employeeId, date, type: 'out'});
            }}
          />
        </Notice>
      )}
    </Column>
  );
}

/** What a deactivation would do, or why it would be refused (E9). */
export function Consequences(props: Props) {
  const {t} = useTranslation();
  const {data, error, fetching, refetch} = props.preview;
  if (error && !fetching) {
    return (
      <Notice tone="danger" message={error.message}>
        {error.offline && (
          <Button variant="link" label={t('common.retry')} onPress={refetch} />
        )}
      </Notice>
    );
  }
  if (data) return <Effects {...props} data={data} />;
  return fetching ? <Loading /> : null;
}
