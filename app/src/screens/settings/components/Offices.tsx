import type {Office, Organisation} from '@hrms/core';
import {mdiMapMarkerRadiusOutline, mdiPlus, mdiTrashCanOutline} from '@mdi/js';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useSnackbar} from 'components/Snackbar';
import {removeChecked} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readOrganisation, useUpdateOrganisation} from 'store/settings';
import {StoredOfficeSheet} from './StoredOfficeSheet';

export function Offices({organisation}: {organisation: Organisation}) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const confirm = useConfirm();
  const update = useUpdateOrganisation();
  const [editing, setEditing] = useState<{opened?: Office}>();
  const {offices, version} = organisation;
  const removal = useAction(async (office: Office) => {
    const sure = await confirm({
      title: t('settings.office.removeQuestion', {name: office.name}),
      message: t('settings.office.removeHint'),
      confirmLabel: t('settings.office.remove'),
      danger: true,
    });
    if (!sure) return;
    const isIt = ({id}: Office) => id === office.id;
    await removeChecked(
      () =>
        update({
          body: {offices: offices.filter((each) => !isIt(each)), version},
        }),
      async () => (await readOrganisation()).offices.find(isIt),
    );
    tell(t('common.saved'));
  });

  return (
    <Section
      title={t('settings.office.title')}
      hint={t(
        offices.length > 0 ? 'settings.office.hint' : 'settings.office.none',
      )}>
      <Card flush>
        {offices.map((office) => (
          <ListRow
            key={office.id}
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
            onPress={() => setEditing({opened: office})}
          />
        ))}
        <Button
          variant="link"
          icon={mdiPlus}
          label={t('settings.office.add')}
          onPress={() => setEditing({})}
        />
      </Card>
      {editing && (
        <StoredOfficeSheet
          {...editing}
          organisation={organisation}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
