import {mdiPrinterOutline} from '@mdi/js';
import {Button} from 'components/Button';
import {useFormat} from 'lib/useFormat';
import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {useOrganisation} from 'store/session/hooks';
import type {PrintSlipsProps, Slip} from './PrintSlips.types';
import {QrCode} from './QrCode';

function InviteSlip({slip, organisation}: {slip: Slip; organisation?: string}) {
  const {t} = useTranslation();
  const until = useFormat().dateTime(slip.expiresAt);
  const [address] = slip.link.split('#');
  return (
    <article>
      <div>
        <p>{organisation}</p>
        <h2>{slip.name}</h2>
        <p>{t('employees.invite.slip.steps', {address})}</p>
        <dl>
          <dt>{t('employees.invite.code')}</dt>
          <dd>
            <code>{slip.code}</code>
          </dd>
          <dt>{t('employees.invite.slip.email')}</dt>
          <dd>{slip.email}</dd>
        </dl>
        <p>{t('employees.invite.slip.until', {until})}</p>
      </div>
      <QrCode link={slip.link} />
    </article>
  );
}

/** Prints invites as slips to cut apart. `web/slips.css` shows them on paper, in place of the app. */
export function PrintSlips({slips}: PrintSlipsProps) {
  const {t} = useTranslation();
  const organisation = useOrganisation().data?.name;
  // Drawn only when asked for, since hundreds of QR codes take a moment.
  const [printings, setPrintings] = useState(0);
  useEffect(() => {
    if (printings > 0) window.print();
  }, [printings]);
  return (
    <>
      <Button
        variant="secondary"
        icon={mdiPrinterOutline}
        label={t('employees.invite.print', {count: slips.length})}
        onPress={() => setPrintings(printings + 1)}
      />
      {printings > 0 &&
        createPortal(
          <div className="slips">
            {slips.map((slip) => (
              <InviteSlip
                key={slip.code}
                slip={slip}
                organisation={organisation}
              />
            ))}
          </div>,
          document.body,
        )}
    </>
  );
}
