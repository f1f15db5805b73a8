import {
  mdiBeach,
  mdiCalendarMonthOutline,
  mdiClockEditOutline,
  mdiFileDocumentOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Column, Row} from 'components/Flex';
import {jobOf} from 'components/people/useEmployeeText';
import {StatusChip} from 'components/StatusChip';
import {Text} from 'components/Text';
import {useAppNavigation} from 'navigation/routes';
import type {EmployeeDetail} from 'store/employees';
import {useMe} from 'store/session/hooks';
import {ActionTiles} from '../ActionTiles';
import {StandingChip} from '../StandingChip';

const theirScreens = [
  {name: 'History', icon: mdiCalendarMonthOutline},
  {name: 'Corrections', icon: mdiClockEditOutline},
  {name: 'Leave', icon: mdiBeach},
  {name: 'Payslips', icon: mdiFileDocumentOutline},
] as const;

/** Who this is, and the way to their days, requests and payslips. */
export function Identity({person}: {person: EmployeeDetail}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const job = jobOf(person);
  const screens = theirScreens.filter(
    ({name}) => name !== 'Payslips' || person.actions.includes('payslips'),
  );
  return (
    <Card flush>
      <Row gap={4} padding={4}>
        <Avatar large name={person.name} />
        <Column grow gap={2}>
          <Column>
            <Text selectable variant="title">
              {person.name}
            </Text>
            {job ? <Text color="muted">{job}</Text> : null}
          </Column>
          <Row wrap gap={1}>
            <StandingChip person={person} />
            <StatusChip
              tone={person.role === 'employee' ? 'neutral' : 'special'}
              label={t(`common.role.${person.role}`)}
            />
            {person.id === me.id && (
              <StatusChip tone="accent" label={t('employees.record.you')} />
            )}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Column padding={1}>
        <ActionTiles
          actions={screens.map(({name, icon}) => ({
            icon,
            label: t(`common.menu.${name}`),
            onPress: () => navigation.push(name, {employeeId: person.id}),
          }))}
        />
      </Column>
    </Card>
  );
}
