import {LANGUAGES, type Employee, type Language} from '@hrms/core';
import {mdiLockOutline, mdiPencilOutline} from '@mdi/js';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {RadioGroup} from 'components/fields/Choice';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {SignOutButton} from 'components/SignOutButton';
import {ValueRow} from 'components/ValueRow';
import {Screen} from 'layouts/Screen';
import {sendChecked} from 'lib/forms/outcome';
import {languageNames} from 'lib/i18n';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readMe} from 'store/profile';
import {useMe, useMyRecord, useUpdateMe} from 'store/session/hooks';
import {ContactSheet} from './components/ContactSheet';
import {PasswordSheet} from './components/PasswordSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: languageNames[value],
}));

/** Drawn from the stored sign-in, so that signing out needs no network. */
export default function ProfileScreen() {
  const {t} = useTranslation();
  const me = useMe();
  const record = useMyRecord();
  const updateMe = useUpdateMe();
  const [sheet, setSheet] = useState<'contact' | 'password'>();
  const close = () => setSheet(undefined);
  const chooseLanguage = useAction((language: Language) =>
    sendChecked(
      () => updateMe({language, version: me.version}),
      async () => {
        const saved = await readMe();
        return saved.language === language ? saved : undefined;
      },
    ),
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
        <Section
          title={t('profile.contact')}
          action={
            <IconButton
              icon={mdiPencilOutline}
              label={t('profile.editContact')}
              onPress={() => setSheet('contact')}
            />
          }>
          <Card flush>
            <ValueRow label={t('profile.phone')} value={me.phone} />
            <ValueRow label={t('profile.address')} value={me.address} />
          </Card>
        </Section>
        <WorkDetails me={me} />
        <Card>
          <RadioGroup
            label={t('profile.language')}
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

function WorkDetails({me}: {me: Employee}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('profile.work')} hint={t('profile.workHint')}>
      <Card flush>
        <ValueRow label={t('account.email')} value={me.email} />
        <ValueRow label={t('profile.code')} value={me.code} />
        <ValueRow
          label={t('profile.role')}
          value={t(`common.role.${me.role}`)}
        />
        <ValueRow label={t('profile.department')} value={me.department} />
        <ValueRow label={t('profile.manager')} value={me.managerName} />
        <ValueRow
          label={t('profile.joinDate')}
          value={format.date(me.joinDate)}
        />
      </Card>
    </Section>
  );
}
