import {fields} from '@hrms/core';
import {mdiShieldAccountOutline, mdiTranslate} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {DateField} from 'components/fields/DateField';
import {PersonField} from 'components/fields/PersonField';
import {SelectField} from 'components/fields/SelectField';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {CardSection} from 'components/Section';
import {Screen} from 'layouts/Screen';
import {LANGUAGE_OPTIONS} from 'lib/i18n';
import {useSuggestions} from 'store/employees';
import {useMailEnabled} from 'store/session/hooks';
import {useWidth} from 'theme/useWidth';
import {OwnScheduleField} from '../OwnScheduleField';
import {SuggestField} from '../SuggestField';
import {ActiveField} from './ActiveField';
import type {DraftField} from './draft';
import {HolderLinks} from './HolderLinks';
import {useEmployeeForm, type FormStart} from './useEmployeeForm';

export function EmployeeForm({
  onRehired,
  ...start
}: FormStart & {onRehired?: (id: string) => void}) {
  const {t} = useTranslation();
  const editing = useEmployeeForm(start);
  const {id, base, form} = editing;
  const suggestions = useSuggestions().data;
  const mailEnabled = useMailEnabled();
  const {narrow} = useWidth();
  const {active, email} = form.values;

  const field = <Name extends DraftField>(name: Name) => ({
    ...form.field(name),
    label: t(`employees.field.${name as DraftField}`),
  });
  const holder = (name: 'email' | 'code') =>
    form.refusal?.fields[name] && (
      <HolderLinks refusal={form.refusal} onRehired={onRehired} />
    );

  function emailHint() {
    if (!base)
      return t(
        mailEnabled ? 'employees.form.emailHint' : 'employees.form.emailNoMail',
      );
    if (base.status === 'inactive' || email === base.email) return undefined;
    return t(`employees.form.emailChanged.${base.status}`);
  }

  function saveButton() {
    if (base?.active && !active)
      return {label: t('employees.form.saveOff'), variant: 'danger' as const};
    // On a narrow phone, the longer label would push the two buttons into two rows.
    const invites = !base && active && !narrow;
    return {label: t(invites ? 'employees.form.save' : 'common.save')};
  }

  return (
    <Screen
      title={t(base ? 'employees.form.edit' : 'employees.form.add')}
      subtitle={base?.name}
      footer={
        <SubmitButton form={form} {...saveButton()}>
          {!base && (
            <Button
              variant="link"
              label={t('employees.form.another')}
              onPress={editing.saveAndAddAnother}
            />
          )}
        </SubmitButton>
      }>
      <Card>
        <TextField
          {...field('name')}
          kind="name"
          autoComplete="off"
          autoFocus={!base}
        />
        <TextField
          {...field('email')}
          kind="email"
          autoComplete="off"
          hint={emailHint()}
        />
        {holder('email')}
      </Card>
      <CardSection title={t('employees.form.job')}>
        <SuggestField
          {...field('jobTitle')}
          optional
          inUse={suggestions?.jobTitles}
        />
        <SuggestField
          {...field('department')}
          optional
          inUse={suggestions?.departments}
        />
        <PersonField
          {...field('managerId')}
          optional
          filter={{managerFor: id}}
          placeholder={t('employees.form.noManager')}
          hint={t('employees.form.managerHint')}
        />
        <SelectField
          {...field('role')}
          icon={mdiShieldAccountOutline}
          hint={t(`employees.form.role.${form.values.role}`)}
          options={fields.role.options.map((value) => ({
            value,
            label: t(`common.role.${value}`),
            hint: t(`employees.form.role.${value}`),
          }))}
        />
      </CardSection>
      <CardSection title={t('employees.form.contact')}>
        <TextField
          {...field('phone')}
          optional
          kind="phone"
          autoComplete="off"
        />
        <TextField
          {...field('address')}
          optional
          multiline
          autoComplete="off"
        />
        <SelectField
          {...field('language')}
          icon={mdiTranslate}
          options={LANGUAGE_OPTIONS}
        />
      </CardSection>
      <CardSection title={t('employees.form.employment')}>
        <TextField
          {...field('code')}
          kind="code"
          {...(!base && {
            optional: true,
            placeholder: suggestions?.nextCode,
            hint: t('employees.form.codeHint'),
          })}
        />
        {holder('code')}
        <DateField {...field('joinDate')} />
        <OwnScheduleField {...form.field('schedule')} />
        <Divider />
        <ActiveField editing={editing} />
      </CardSection>
    </Screen>
  );
}
