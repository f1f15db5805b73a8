import {mdiCheckAll} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Column} from 'components/Flex';
import {LastUpdated} from 'components/LastUpdated';
import {PagedList, type PagedListProps} from 'components/PagedList';

/** What the Approvals screen gives the list of a tab. */
export interface QueueProps {
  managerId?: string;
  selected?: string;
  open: (id: string) => void;
}

/** The items of one tab that wait for a decision. */
export function Queue<Item>(props: Omit<PagedListProps<Item>, 'empty'>) {
  const {t} = useTranslation();
  return (
    <Column grow>
      <LastUpdated query={props.list} />
      <PagedList
        {...props}
        empty={{
          icon: mdiCheckAll,
          tone: 'success',
          title: t('approvals.empty'),
          message: t('approvals.emptyHint'),
        }}
      />
    </Column>
  );
}
