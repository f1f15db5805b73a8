import type {Notification, NotificationKind} from '@hrms/core';
import {
  mdiBeach,
  mdiBellOutline,
  mdiCheck,
  mdiCheckAll,
  mdiClockEditOutline,
  mdiClose,
  mdiFileDocumentOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconAvatar} from 'components/Avatar';
import {Row} from 'components/Flex';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {StatusChip} from 'components/StatusChip';
import {Caption, Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {useInbox, useMarkRead} from 'store/inbox';
import type {Tone} from 'theme/theme';

const approved = {icon: mdiCheck, tone: 'success'} as const;
const rejected = {icon: mdiClose, tone: 'danger'} as const;

const looks: Record<NotificationKind, {icon: string; tone: Tone}> = {
  correction_requested: {icon: mdiClockEditOutline, tone: 'accent'},
  correction_approved: approved,
  correction_rejected: rejected,
  leave_requested: {icon: mdiBeach, tone: 'info'},
  leave_approved: approved,
  leave_rejected: rejected,
  day_approved: approved,
  day_rejected: rejected,
  payslip_uploaded: {icon: mdiFileDocumentOutline, tone: 'special'},
};

type Navigation = ScreenProps<'Inbox'>['navigation'];

function openItem(navigation: Navigation, item: Notification) {
  const {kind, refId, date} = item;
  if (kind.startsWith('correction'))
    navigation.navigate('Correction', {id: refId});
  else if (kind.startsWith('leave'))
    navigation.navigate('LeaveRequest', {id: refId});
  else if (item.days) navigation.navigate('History', {month: date.slice(0, 7)});
  else if (kind.startsWith('day')) navigation.navigate('Day', {date});
  else navigation.navigate('Payslips');
}

/** Which wording of a kind's text fits: see `locales/en/inbox.ts`. */
function wordingOf({aboutId, days}: Notification) {
  if (aboutId) return 'another';
  return days ? 'several' : undefined;
}

export default function InboxScreen({navigation}: ScreenProps<'Inbox'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const inbox = useInbox({query: {}});
  const markRead = useMarkRead();
  const markAll = useAction(() => markRead({body: {}}));

  function open(item: Notification) {
    // Offline the item still opens, and simply stays unread.
    if (!item.read) markRead({body: {ids: [item.id]}}).catch(console.warn);
    openItem(navigation, item);
  }

  return (
    <ListScreen
      title={t('common.menu.Inbox')}
      actions={
        Boolean(inbox.data?.unread) && (
          <IconButton
            icon={mdiCheckAll}
            label={t('inbox.markAll')}
            onPress={markAll.run}
          />
        )
      }
      list={inbox}
      empty={{
        icon: mdiBellOutline,
        title: t('inbox.empty'),
        message: t('inbox.emptyHint'),
      }}
      renderItem={(item) => (
        <ListRow
          title={t(`inbox.title.${item.kind}`)}
          leading={<IconAvatar {...looks[item.kind]} />}
          onPress={() => open(item)}>
          <Text color={item.read ? 'muted' : 'text'}>
            {t(`inbox.text.${item.kind}`, {
              context: wordingOf(item),
              name: item.actorName,
              owner: item.aboutName,
              days: item.days,
              dates: format.dateRange(item.date, item.lastDate ?? item.date),
              day: format.day(item.date),
              month: format.month(item.date.slice(0, 7)),
            })}
          </Text>
          <Row wrap gap={2}>
            {!item.read && (
              <StatusChip tone="accent" label={t('inbox.unread')} />
            )}
            <Caption>{format.dateTime(item.createdAt)}</Caption>
          </Row>
        </ListRow>
      )}
    />
  );
}
