import {useTranslation} from 'react-i18next';
import {SwitchField} from 'components/fields/Choice';
import {useFormat} from 'lib/useFormat';
import {useLeavingPreview} from 'store/employees';
import {Consequences} from '../leaving/Consequences';
import {ReplacedLastDays} from '../leaving/LeavingFields';
import {rejoinDate} from './draft';
import type {Editing} from './useEmployeeForm';

/** The switch deactivates or rehires, and says what follows before the save (E9, E10). */
export function ActiveField({editing: {id, base, form}}: {editing: Editing}) {
  const {t} = useTranslation();
  const today = useFormat().today();
  const {active} = form.values;
  const leaver = base?.active === false;
  const deactivating = base?.active === true && !active;
  const preview = useLeavingPreview(
    deactivating ? {params: {id}, body: {}} : null,
  );

  function onChange(on: boolean) {
    form.change('active', on);
    if (leaver)
      form.change('joinDate', on ? rejoinDate(base, today) : base.joinDate);
  }

  return (
    <>
      <SwitchField
        {...form.field('active')}
        label={t('employees.form.active')}
        hint={t(
          `employees.form.activeHint.${active ? (leaver ? 'rehire' : 'on') : 'off'}`,
        )}
        onChange={onChange}
      />
      {deactivating && <ReplacedLastDays people={[base]} />}
      {deactivating && <Consequences employeeId={id} preview={preview} />}
    </>
  );
}
