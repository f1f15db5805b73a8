import type {Home} from '@hrms/core';
import {
  mdiAccountPlusOutline,
  mdiBeach,
  mdiCheck,
  mdiMapMarkerRadiusOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconAvatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {CardSection} from 'components/Section';
import {useAppNavigation} from 'navigation/routes';

const steps = [
  {name: 'people', icon: mdiAccountPlusOutline, screen: 'Employees'},
  {name: 'office', icon: mdiMapMarkerRadiusOutline, screen: 'Settings'},
  {name: 'leaveTypes', icon: mdiBeach, screen: 'LeaveTypes'},
] as const;

export function FirstSteps({done}: {done: NonNullable<Home['setup']>}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // An organisation can do without an office, and is then not asked for ever.
  if (done.people && done.leaveTypes) return null;
  return (
    <CardSection flush title={t('home.setup.title')}>
      {steps.map(({name, icon, screen}) => (
        <ListRow
          chevron
          key={name}
          title={t(`home.setup.${name}.title`)}
          subtitle={t(done[name] ? 'common.done' : `home.setup.${name}.hint`)}
          leading={
            <IconAvatar
              icon={done[name] ? mdiCheck : icon}
              tone={done[name] ? 'success' : 'accent'}
            />
          }
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </CardSection>
  );
}
