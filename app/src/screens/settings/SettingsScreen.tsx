import {routes, type Organisation} from '@hrms/core';
import {mdiBeach, mdiCalendarStarOutline} from '@mdi/js';
import {pick} from 'es-toolkit';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {ScheduleFields} from 'components/fields/ScheduleFields';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {TimeZoneField} from 'components/fields/TimeZoneField';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {Loading} from 'components/States';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import type {Query} from 'store/api/query';
import {useOrganisation} from 'store/session/hooks';
import {readOrganisation, useUpdateOrganisation} from 'store/settings';
import {Offices} from './components/Offices';

const valuesOf = (organisation: Organisation) =>
  pick(organisation, [
    'name',
    'timeZone',
    'workDays',
    'shiftStart',
    'shiftEnd',
  ]);

const links = [
  {screen: 'LeaveTypes', icon: mdiBeach},
  {screen: 'Holidays', icon: mdiCalendarStarOutline},
] as const;

export default function SettingsScreen() {
  const {t} = useTranslation();
  const query = useOrganisation();
  // Once shown, the form stays through a later retry.
  const answered = useRef(false);
  answered.current ||= query.fresh || query.error !== undefined;
  if (query.data && answered.current) {
    return <Settings query={query} organisation={query.data} />;
  }
  return (
    <Screen title={t('common.menu.Settings')} query={query}>
      {() => <Loading />}
    </Screen>
  );
}

function Settings({
  query,
  organisation,
}: {
  query: Query<Organisation>;
  organisation: Organisation;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const update = useUpdateOrganisation();
  const form = useForm({
    schema: routes.updateOrganisation.body,
    defaults: valuesOf(organisation),
    saving: {
      kind: 'edit',
      record: organisation,
      valuesOf,
      read: readOrganisation,
      send: ({body, guard, changed}) =>
        update({body: {...pick(body, changed), ...guard}}),
      describe: (values) => ({
        name: [t('account.create.name'), values.name],
        timeZone: [t('workplace.timeZone'), values.timeZone],
        workDays: [t('workplace.workDays'), format.workDays(values.workDays)],
        shiftStart: [t('workplace.shiftStart'), values.shiftStart],
        shiftEnd: [t('workplace.shiftEnd'), values.shiftEnd],
      }),
    },
    done: t('common.saved'),
  });
  const {changesFrom} = organisation;

  return (
    <Screen
      title={t('common.menu.Settings')}
      query={query}
      footer={
        form.dirty && <SubmitButton form={form} label={t('common.save')} />
      }>
      <Card>
        <TextField
          {...form.field('name')}
          kind="name"
          label={t('account.create.name')}
        />
        <TimeZoneField {...form.field('timeZone')} />
        <ScheduleFields
          workDays={form.field('workDays')}
          shiftStart={form.field('shiftStart')}
          shiftEnd={form.field('shiftEnd')}
        />
        {changesFrom ? (
          <Notice
            message={t('settings.changesFrom', {
              date: format.longDate(changesFrom),
            })}
          />
        ) : (
          <Text color="muted">{t('settings.whenItHolds')}</Text>
        )}
      </Card>
      <Offices organisation={organisation} />
      <Card flush>
        {links.map(({screen, icon}) => (
          <ListRow
            chevron
            key={screen}
            title={t(`settings.link.${screen}`)}
            leading={<Icon path={icon} color="accent" />}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Screen>
  );
}
