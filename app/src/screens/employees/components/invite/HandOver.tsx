import type {IssuedInvite} from '@hrms/core';
import {mdiCheck, mdiContentCopy, mdiShareVariantOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Column, Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/sheets/Sheet';
import {Caption, Text} from 'components/Text';
import {i18n} from 'lib/i18n';
import {useFormat} from 'lib/useFormat';
import {useMailEnabled} from 'store/session/hooks';
import {PrintSlips} from './PrintSlips';
import {QrCode} from './QrCode';
import {useSharing, type Invitee} from './useInviting';

interface Props {
  person: Invitee;
  invite: IssuedInvite;
}

function Ways({person, invite}: Props) {
  const {t} = useTranslation();
  const until = useFormat().dateTime(invite.expiresAt);
  const {name, email} = person;
  return (
    <>
      {useMailEnabled() ? (
        <Text color="muted">{t('employees.invite.alsoMailed', {email})}</Text>
      ) : (
        <Notice message={t('employees.invite.noMail')} />
      )}
      <Column align="center" gap={1}>
        <QrCode link={invite.link} />
        <Text color="muted" align="center">
          {t('employees.invite.scan')}
        </Text>
      </Column>
      <Column>
        <Caption>{t('employees.invite.code')}</Caption>
        <Text selectable variant="heading">
          {invite.code}
        </Text>
      </Column>
      <Column>
        <Caption>{t('employees.invite.link')}</Caption>
        <Text selectable>{invite.link}</Text>
      </Column>
      <Caption>{t('employees.invite.once', {until, name})}</Caption>
      <PrintSlips slips={[{...invite, name, email}]} />
    </>
  );
}

// The snackbar lies under a sheet, so the buttons themselves say that they copied.
function Buttons({person, invite}: Props) {
  const {t} = useTranslation();
  const {share, copy, copied} = useSharing(person, invite);
  const done = {icon: mdiCheck, label: t('employees.invite.copied')};
  return (
    <Row wrap gap={2} aria-live="polite">
      <Button
        grow
        variant="secondary"
        {...(copied === 'link'
          ? done
          : {icon: mdiContentCopy, label: t('employees.invite.copy')})}
        onPress={copy}
      />
      <Button
        grow
        {...(copied === 'message'
          ? done
          : {icon: mdiShareVariantOutline, label: t('employees.invite.share')})}
        onPress={share}
      />
    </Row>
  );
}

/** For a sheet that turns into the hand-over: iOS cannot open one while another closes. */
export const handOverContent = (props: Props) => ({
  title: i18n.t('employees.invite.title', {name: props.person.name}),
  children: <Ways {...props} />,
  footer: <Buttons {...props} />,
});

/** An invite as a QR code, a code to type, and a link to copy or share (E8). */
export function HandOverSheet({
  onClose,
  ...props
}: Props & {onClose: () => void}) {
  return <Sheet {...handOverContent(props)} onClose={onClose} />;
}
