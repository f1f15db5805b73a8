import type {Language} from '@hrms/core';
import {mdiLockOutline, mdiPencilOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {RadioGroup} from 'components/fields/Choice';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {useEmployeeText} from 'components/people/useEmployeeText';
import {CardSection} from 'components/Section';
import {SignOutButton} from 'components/SignOutButton';
import {ValueRow} from 'components/ValueRow';
import {Screen} from 'layouts/Screen';
import {savedIf, sendChecked} from 'lib/forms/outcome';
import {LANGUAGE_OPTIONS} from 'lib/i18n';
import {useAction} from 'lib/useAction';
import {readMe} from 'store/account';
import {useMe, useMyRecord, useUpdateMe} from 'store/session/hooks';
import {ContactSheet} from './components/ContactSheet';
import {PasswordSheet} from './components/PasswordSheet';

/** Drawn from the stored sign-in, so that signing out needs no network. */
export default function ProfileScreen() {
  const {t} = useTranslation();
  const me = useMe();
  const record = useMyRecord();
  const updateMe = useUpdateMe();
  const [sheet, setSheet] = useState<'contact' | 'password'>();
  const wording = useEmployeeText();
  const close = () => setSheet(undefined);
  const chooseLanguage = useAction((language: Language) =>
    sendChecked(
      () => updateMe({language, version: me.version, supersede: true}),
      () => savedIf(readMe(), (saved) => saved.language === language),
    ),
  );

  const row = (field: string, text: string | null) => (
    <ValueRow
      label={wording.label(field)}
      value={wording.valueIfSet(field, text)}
    />
  );
  return (
    <>
      <Screen title={t('common.menu.Profile')} query={record}>
        <Card flush>
          <ListRow
            title={me.name}
            subtitle={me.jobTitle}
            leading={<Avatar large name={me.name} />}
          />
        </Card>
        <CardSection
          flush
          title={t('employees.form.contact')}
          action={
            <IconButton
              icon={mdiPencilOutline}
              label={t('profile.editContact')}
              onPress={() => setSheet('contact')}
            />
          }>
          {row('phone', me.phone)}
          {row('address', me.address)}
        </CardSection>
        <CardSection
          flush
          title={t('profile.work')}
          hint={t('profile.workHint')}>
          {row('email', me.email)}
          {row('code', me.code)}
          {row('role', me.role)}
          {row('department', me.department)}
          {row('managerId', me.managerName)}
          {row('joinDate', me.joinDate)}
        </CardSection>
        <Card>
          <RadioGroup
            label={t('employees.field.language')}
            options={LANGUAGE_OPTIONS}
            value={me.language}
            onChange={chooseLanguage.run}
          />
        </Card>
        <Button
          variant="secondary"
          icon={mdiLockOutline}
          label={t('profile.changePassword')}
          onPress={() => setSheet('password')}
        />
        <SignOutButton />
      </Screen>
      {sheet === 'contact' && <ContactSheet me={me} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </>
  );
}
