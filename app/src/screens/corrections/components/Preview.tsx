import type {PunchType} from '@hrms/core';
import {Notice} from 'components/Notice';
import {Section} from 'components/Section';
import {Loading} from 'components/States';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import type {LivePreview} from '../useLivePreview';
import {DayChange} from './DayChange';

export function Preview({
  preview,
  type,
}: {
  preview: LivePreview;
  type: PunchType;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {ready, data, error} = preview;
  if (!ready)
    return <Text color="muted">{t('corrections.form.previewHint')}</Text>;
  if (error) {
    const atField = Object.keys(error.fields).length > 0;
    return atField ? null : <Notice tone="warning" message={error.message} />;
  }
  if (!data) return <Loading />;
  return (
    <Section
      title={t('corrections.effect', {day: format.day(data.after.date)})}
      hint={`${t(`attendance.type.${type}`)}: ${format.longDate(format.dateOf(data.at))}, ${format.time(data.at)}`}>
      <DayChange before={data.before} after={data.after} />
    </Section>
  );
}
