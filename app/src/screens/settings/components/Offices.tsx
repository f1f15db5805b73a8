import type {Office} from '@hrms/core';
import {mdiMapMarkerRadiusOutline, mdiPlus, mdiTrashCanOutline} from '@mdi/js';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {OfficeSheet} from 'components/sheets/OfficeSheet';
import {useSnackbar} from 'components/Snackbar';
import {isEqual} from 'es-toolkit';
import {useAction} from 'lib/useAction';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from 'services/api/client';
import {useUpdateOrganisation} from 'store/settings';

/** Replaces, adds or removes one office. Null stands for none. */
function useChangeOffice() {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const update = useUpdateOrganisation();
  return async (from: Office | null, to: Office | null) => {
    // The list is saved whole, so it starts from the server's, not the screen's.
    const {offices} = await request('getOrganisation', {});
    const index = offices.findIndex((each) => isEqual(each, from ?? to));
    offices.splice(index < 0 ? offices.length : index, 1, ...(to ? [to] : []));
    await update({body: {offices}});
    tell(t('common.saved'));
  };
}

export function Offices({offices}: {offices: Office[]}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const change = useChangeOffice();
  const [editing, setEditing] = useState<{office: Office | null}>();
  const removal = useAction(async (office: Office) => {
    const sure = await confirm({
      title: t('settings.office.removeQuestion', {name: office.name}),
      message: t('settings.office.removeHint'),
      confirmLabel: t('settings.office.remove'),
      danger: true,
    });
    if (sure) await change(office, null);
  });

  return (
    <Section
      title={t('settings.office.title')}
      hint={t(
        offices.length > 0 ? 'settings.office.hint' : 'settings.office.none',
      )}>
      <Card flush>
        {offices.map((office, index) => (
          <ListRow
            key={index}
            title={office.name}
            subtitle={t('account.create.officeSummary', {
              radiusM: office.radiusM,
              place: `${office.lat}, ${office.lng}`,
            })}
            leading={<Icon path={mdiMapMarkerRadiusOutline} color="accent" />}
            after={
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('settings.office.removeNamed', {name: office.name})}
                onPress={() => removal.run(office)}
              />
            }
            onPress={() => setEditing({office})}
          />
        ))}
        <Button
          variant="link"
          icon={mdiPlus}
          label={t('settings.office.add')}
          onPress={() => setEditing({office: null})}
        />
      </Card>
      {editing && (
        <OfficeSheet
          named
          title={t(
            editing.office ? 'settings.office.edit' : 'settings.office.add',
          )}
          value={editing.office}
          onSave={(office) => change(editing.office, office)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
