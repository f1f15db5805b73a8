import {
  addDays,
  CORRECTABLE_DAYS,
  fields,
  punchType,
  routes,
  type Correction,
} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {RadioGroup, SwitchField} from 'components/fields/Choice';
import {DateField, TimeField} from 'components/fields/DateField';
import {PersonField, type Person} from 'components/fields/PersonField';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {Screen} from 'layouts/Screen';
import {holding, savedIf} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {readCorrection, useRequestCorrection} from 'store/corrections';
import {usePerson} from 'store/employees';
import {ANYONE, useMay, useMe} from 'store/session/hooks';
import {Preview, PreviewLine} from './components/Preview';
import {useLivePreview} from './useLivePreview';

export default function NewCorrectionScreen({
  route,
  navigation,
}: ScreenProps<'NewCorrection'>) {
  const {t} = useTranslation();
  const me = useMe();
  const forAnyone = useMay('request.make', ANYONE);
  const format = useFormat();
  const today = format.today();
  const send = useRequestCorrection();
  const given = route.params ?? {};
  const defaults = {
    person: null as Person | null,
    date: fields.date.safeParse(given.date).data ?? today,
    type: punchType.safeParse(given.type).data ?? 'out',
    time: '',
    /** The server's choice, until the person makes their own (C2). */
    nextDay: null as boolean | null,
    reason: '',
  };
  const toInput = ({person, nextDay, ...rest}: typeof defaults) => ({
    ...rest,
    nextDay: nextDay ?? undefined,
    employeeId: given.employeeId ?? person?.id,
  });
  const form = useForm({
    schema: routes.requestCorrection.body,
    defaults,
    toInput,
    saving: {
      kind: 'once',
      send: ({id, body}) => send({body: {...body, id}}),
      findSaved: ({id, body}) =>
        savedIf<Correction>(
          readCorrection(id),
          holding({...body, employeeId: body.employeeId ?? me.id}),
        ),
    },
    done: t('corrections.form.sent'),
    onSaved({id, employeeId}) {
      navigation.popTo('Corrections', {
        selected: id,
        employeeId: employeeId === me.id ? undefined : employeeId,
      });
    },
  });
  const input = toInput(form.values);
  const preview = useLivePreview(input);
  const at = preview.data?.at;
  const onDay = useFormat(preview.data?.after);

  /** A field that the preview may refuse, before the form is ever sent. */
  function previewed<Name extends 'date' | 'type' | 'time'>(name: Name) {
    const field = form.field(name);
    return {
      ...field,
      label: t(`corrections.form.${name}`),
      error: field.error ?? preview.error?.fields[name],
    };
  }

  return (
    <Screen
      title={t('attendance.requestCorrection')}
      subtitle={usePerson(given.employeeId)?.name}
      footer={
        <>
          <PreviewLine preview={preview} />
          <SubmitButton form={form} label={t('corrections.form.submit')} />
        </>
      }>
      <Card>
        {forAnyone && !given.employeeId && (
          <PersonField
            optional
            {...form.field('person', 'employeeId')}
            label={t('corrections.form.person')}
            placeholder={me.name}
          />
        )}
        {/* On a night shift, the running work date is yesterday's. */}
        <DateField
          {...previewed('date')}
          min={addDays(today, -CORRECTABLE_DAYS - 1)}
          max={today}
        />
        <RadioGroup
          {...previewed('type')}
          options={punchType.options.map((value) => ({
            value,
            label: t(`attendance.type.${value}`),
          }))}
        />
        <TimeField
          {...previewed('time')}
          hint={at && `${format.longDate(onDay.dateOf(at))}, ${onDay.time(at)}`}
        />
        {form.values.time !== '' && (
          <SwitchField
            label={t('corrections.form.nextDay')}
            hint={t('corrections.form.nextDayHint')}
            value={form.values.nextDay ?? preview.data?.nextDay ?? false}
            onChange={(on) => form.change('nextDay', on)}
          />
        )}
        <TextField
          multiline
          {...form.field('reason')}
          label={t('approvals.reason')}
        />
      </Card>
      <Preview preview={preview} input={input} />
    </Screen>
  );
}
