import type {Employee} from '@hrms/core';
import {
  mdiBadgeAccountHorizontalOutline,
  mdiCalendarEndOutline,
  mdiCalendarStartOutline,
  mdiClockOutline,
  mdiEmailOutline,
  mdiMapMarkerOutline,
  mdiPhoneOutline,
  mdiTranslate,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Column} from 'components/Flex';
import {useEmployeeText} from 'components/people/useEmployeeText';
import {CardSection} from 'components/Section';
import {useSnackbar} from 'components/Snackbar';
import {ValueRow} from 'components/ValueRow';
import {callPhone, writeMail} from 'services/device/links';

const plain = [
  {field: 'address', icon: mdiMapMarkerOutline},
  {field: 'code', icon: mdiBadgeAccountHorizontalOutline},
  {field: 'joinDate', icon: mdiCalendarStartOutline},
  {field: 'lastDay', icon: mdiCalendarEndOutline},
  {field: 'language', icon: mdiTranslate},
] as const;

export function Details({person}: {person: Employee}) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const wording = useEmployeeText();
  const {email, phone, schedule} = person;
  const reach = async (opening: Promise<boolean>) =>
    (await opening) || tell(t('employees.record.noApp'));
  return (
    <CardSection flush title={t('employees.record.details')}>
      <Column paddingY={1.5}>
        <ValueRow
          icon={mdiEmailOutline}
          label={wording.label('email')}
          value={email}
          onPress={() => reach(writeMail(email))}
        />
        <ValueRow
          icon={mdiPhoneOutline}
          label={wording.label('phone')}
          value={phone}
          onPress={() => phone && reach(callPhone(phone))}
        />
        {plain
          .filter(({field}) => person[field])
          .map(({field, icon}) => (
            <ValueRow
              key={field}
              icon={icon}
              label={wording.label(field)}
              value={wording.value(field, person[field])}
            />
          ))}
        <ValueRow
          icon={mdiClockOutline}
          label={wording.label('schedule')}
          value={
            schedule
              ? wording.schedule(schedule)
              : t('employees.record.usualSchedule')
          }
        />
      </Column>
    </CardSection>
  );
}
