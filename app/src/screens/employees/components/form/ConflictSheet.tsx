import {RadioGroup} from 'components/fields/Choice';
import {Column} from 'components/Flex';
import {ConfirmSheet} from 'components/sheets/ConfirmSheet';
import {Text} from 'components/Text';
import {useTranslation} from 'react-i18next';
import {useWording} from '../useWording';
import {differences, textOf, type Conflict} from './draft';
import type {Editing} from './useEmployeeForm';

/** E6: what the other save changed, and a choice for each field that both changed. */
export function ConflictSheet({
  conflict,
  editing,
}: {
  conflict: Conflict;
  editing: Editing;
}) {
  const {t} = useTranslation();
  const wording = useWording();
  const {form, closeConflict} = editing;
  const {base, theirs, taken, contested} = conflict;
  const apart = differences(form.values, theirs);
  return (
    <ConfirmSheet
      title={t('employees.conflict.title')}
      message={t('employees.conflict.intro')}
      cancelLabel={t('employees.conflict.review')}
      confirmLabel={t('employees.conflict.save')}
      onClose={closeConflict}
      onConfirm={() => {
        closeConflict();
        return form.submit();
      }}>
      {taken.length > 0 && (
        <Column gap={1}>
          <Text bold>{t('employees.conflict.theirs')}</Text>
          {taken.map((field) => (
            <Text key={field}>
              {wording.change({
                field,
                from: textOf(base, field),
                to: textOf(theirs, field),
              })}
            </Text>
          ))}
        </Column>
      )}
      {contested.map((field) => (
        <RadioGroup<'mine' | 'theirs'>
          key={field}
          label={t('employees.conflict.both', {field: wording.label(field)})}
          options={(['mine', 'theirs'] as const).map((side) => ({
            value: side,
            label: wording.value(field, textOf(conflict[side], field)),
            hint: t(
              side === 'mine'
                ? 'employees.conflict.mine'
                : 'employees.conflict.saved',
            ),
          }))}
          value={apart.includes(field) ? 'mine' : 'theirs'}
          onChange={(side) => form.change(field, conflict[side][field])}
        />
      ))}
    </ConfirmSheet>
  );
}
