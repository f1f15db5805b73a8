import {
  office,
  type EditGuard,
  type Office,
  type Organisation,
  type SentOffice,
} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {
  OfficeFormSheet,
  officeValues,
  type OfficeValues,
} from 'components/sheets/OfficeSheet';
import {savedIf} from 'lib/forms/outcome';
import type {Saving} from 'lib/forms/saving';
import {useForm} from 'lib/forms/useForm';
import {ApiError} from 'services/api/errors';
import {readOrganisation, useUpdateOrganisation} from 'store/settings';

interface Props {
  organisation: Organisation;
  /** As it was when the sheet opened. Left out, a new one. */
  opened?: Office;
  onClose: () => void;
}

const officeIn = ({offices}: Organisation, id: string) =>
  offices.find((each) => each.id === id);

/** The list of offices is saved whole, under the organisation's version. */
function useSaving({
  organisation,
  opened,
}: Props): Saving<OfficeValues, SentOffice, Organisation> {
  const {t} = useTranslation();
  const update = useUpdateOrganisation();

  function put(into: Organisation, saved: Office, guard?: EditGuard) {
    const offices = officeIn(into, saved.id)
      ? into.offices.map((each) => (each.id === saved.id ? saved : each))
      : [...into.offices, saved];
    return update({body: {offices, version: into.version, ...guard}});
  }

  if (!opened) {
    return {
      kind: 'once',
      send: async ({id, body}) => put(await readOrganisation(), {...body, id}),
      findSaved: ({id}) =>
        savedIf(readOrganisation(), (current) => officeIn(current, id)),
      amend: (current, {id, body}) =>
        put(current, {...body, id}, {supersede: true}),
    };
  }

  const {id} = opened;
  /** An edit does not bring back an office that someone has removed. */
  function holding(current: Organisation) {
    if (officeIn(current, id)) return current;
    throw new ApiError(404, {
      code: 'not_found',
      message: t('settings.office.gone'),
    });
  }
  return {
    kind: 'edit',
    record: organisation,
    valuesOf: (current) => officeValues(officeIn(current, id) ?? opened),
    read: () => readOrganisation().then(holding),
    send: async ({body, base, guard}) =>
      put(holding(base), {...body, id}, guard),
    describe: ({name, lat, lng, radiusM}) => ({
      name: [t('workplace.officeName'), name],
      lat: [t('workplace.lat'), String(lat)],
      lng: [t('workplace.lng'), String(lng)],
      radiusM: [t('workplace.radius'), String(radiusM)],
    }),
  };
}

export function StoredOfficeSheet(props: Props) {
  const {t} = useTranslation();
  const {opened, onClose} = props;
  const form = useForm({
    schema: office,
    defaults: officeValues(opened),
    saving: useSaving(props),
    done: t('common.saved'),
    onSaved: onClose,
  });
  return (
    <OfficeFormSheet
      named
      title={t(opened ? 'settings.office.edit' : 'settings.office.add')}
      form={form}
      onClose={onClose}
    />
  );
}
