import type {BulkChange, BulkResult, Employee} from '@hrms/core';
import {mdiCheck, mdiShareVariantOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Column} from 'components/Flex';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {useEmployeeText} from 'components/people/useEmployeeText';
import {CardSection, Section} from 'components/Section';
import {Text} from 'components/Text';
import {useMailEnabled} from 'store/session/hooks';
import {draftOf, textOf} from '../form/draft';
import {PrintSlips} from '../invite/PrintSlips';
import type {Slip} from '../invite/PrintSlips.types';
import {useSharing} from '../invite/useInviting';

function InviteRow({invite}: {invite: Slip}) {
  const {t} = useTranslation();
  const {share, copied} = useSharing(invite, invite);
  return (
    <ListRow
      title={invite.name}
      subtitle={invite.code}
      trailing={
        copied && <Text color="muted">{t('employees.invite.copied')}</Text>
      }
      after={
        <IconButton
          icon={copied ? mdiCheck : mdiShareVariantOutline}
          label={t('employees.invite.shareWith', {name: invite.name})}
          onPress={share}
        />
      }
    />
  );
}

const FIELD = {
  manager: 'managerId',
  department: 'department',
  schedule: 'schedule',
  deactivate: 'lastDay',
} as const;

/** What a record that changed meanwhile holds, in the field that was to be set (E6). */
function Overtaken({
  action,
  record,
}: {
  action: keyof typeof FIELD;
  record: Employee;
}) {
  const {t} = useTranslation();
  const wording = useEmployeeText();
  const field = FIELD[action];
  const text = textOf(draftOf(record), field);
  return (
    <>
      <Text color="muted">{t('employees.bulk.changedMeanwhile')}</Text>
      <Text>{`${wording.label(field)}: ${wording.value(field, text)}`}</Text>
    </>
  );
}

/** How many were changed, who was skipped and why, and the invites to hand over. */
export function BulkOutcome({
  action,
  result: {done, skipped, invites},
}: {
  action: BulkChange['action'];
  result: BulkResult;
}) {
  const {t} = useTranslation();
  const mailEnabled = useMailEnabled();
  return (
    <>
      {done.length > 0 && (
        <Notice
          tone="success"
          message={t('employees.bulk.done', {count: done.length})}
        />
      )}
      {skipped.length > 0 && (
        <CardSection
          gap={3}
          title={t('employees.bulk.skipped', {count: skipped.length})}>
          {skipped.map(({id, name, message, current}) => (
            <Column key={id}>
              <Text bold>{name ?? t('employees.bulk.unknown')}</Text>
              {current && action !== 'invite' ? (
                <Overtaken action={action} record={current} />
              ) : (
                <Text color="muted">{message}</Text>
              )}
            </Column>
          ))}
        </CardSection>
      )}
      {invites.length > 0 && (
        <Section
          title={t('employees.bulk.invites')}
          hint={t(
            mailEnabled
              ? 'employees.bulk.invitesMailed'
              : 'employees.bulk.invitesHint',
          )}>
          <PrintSlips slips={invites} />
          <Card flush>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
