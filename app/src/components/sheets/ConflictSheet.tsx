import {changeText} from 'lib/changeText';
import type {Question} from 'lib/forms/question';
import {useTranslation} from 'react-i18next';
import {RadioGroup} from '../fields/Choice';
import {Column} from '../Flex';
import {Text} from '../Text';
import {ConfirmSheet} from './ConfirmSheet';

/** What someone else's save changed, and a choice for each field that both changed (E6). */
export function ConflictSheet({
  question: {taken, contested, close},
  onSave,
}: {
  question: Question;
  onSave: () => unknown;
}) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.conflict.title')}
      message={t('common.conflict.intro')}
      cancelLabel={t('common.conflict.review')}
      confirmLabel={t('common.conflict.save')}
      onClose={close}
      onConfirm={() => {
        close();
        return onSave();
      }}>
      {taken.length > 0 && (
        <Column gap={1}>
          <Text bold>{t('common.conflict.taken')}</Text>
          {taken.map(({label, from, to}) => (
            <Text key={label}>{changeText(label, from, to)}</Text>
          ))}
        </Column>
      )}
      {contested.map(({label, texts, chosen, choose}) => (
        <RadioGroup
          key={label}
          label={t('common.conflict.both', {field: label})}
          options={(['mine', 'theirs'] as const).map((side) => ({
            value: side,
            label: texts[side] || t('common.notSet'),
            hint: t(`common.conflict.${side}`),
          }))}
          value={chosen}
          onChange={choose}
        />
      ))}
    </ConfirmSheet>
  );
}
