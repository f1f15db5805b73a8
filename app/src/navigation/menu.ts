import type {Home, Role} from '@hrms/core';
import {
  mdiAccountGroupOutline,
  mdiAccountMultipleCheckOutline,
  mdiBeach,
  mdiBellOutline,
  mdiCalendarMonthOutline,
  mdiCalendarStarOutline,
  mdiCheckDecagramOutline,
  mdiClockEditOutline,
  mdiCogOutline,
  mdiFileDocumentOutline,
  mdiHomeOutline,
  mdiTableClock,
} from '@mdi/js';
import {createContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useHome} from 'store/session/hooks';

const entries = [
  {name: 'Home', group: 'mine', icon: mdiHomeOutline},
  {name: 'History', group: 'mine', icon: mdiCalendarMonthOutline},
  {name: 'Corrections', group: 'mine', icon: mdiClockEditOutline},
  {name: 'Leave', group: 'mine', icon: mdiBeach},
  {name: 'Holidays', group: 'mine', icon: mdiCalendarStarOutline},
  {name: 'Payslips', group: 'mine', icon: mdiFileDocumentOutline},
  {name: 'Inbox', group: 'mine', icon: mdiBellOutline},
  {name: 'Approvals', group: 'team', icon: mdiCheckDecagramOutline},
  {name: 'TeamToday', group: 'team', icon: mdiAccountMultipleCheckOutline},
  {name: 'Employees', group: 'admin', icon: mdiAccountGroupOutline},
  {name: 'Timesheet', group: 'admin', icon: mdiTableClock},
  {name: 'Settings', group: 'admin', icon: mdiCogOutline},
] as const;

type EntryName = (typeof entries)[number]['name'];

export type Destination = EntryName | 'Profile' | 'More';

export interface MenuItem {
  name: Destination;
  label: string;
  icon: string;
  count?: number;
}

/** What each role opens most, which a phone keeps in its bottom bar. */
const inBar: Record<Role, EntryName[]> = {
  employee: ['Home', 'History', 'Leave', 'Payslips'],
  manager: ['Home', 'History', 'Approvals', 'TeamToday'],
  admin: ['Home', 'Approvals', 'TeamToday', 'Employees'],
};

function countsOf(home: Home | undefined): Partial<Record<EntryName, number>> {
  if (!home) return {};
  const {attendance, corrections, leave} = home.approvals;
  return {Inbox: home.unread, Approvals: attendance + corrections + leave};
}

export function useMenu(role: Role | undefined, screens: {name: string}[]) {
  const {t} = useTranslation();
  const home = useHome(role ? {} : null);
  const counts = countsOf(home.data);
  const allowed = new Set(screens.map(({name}) => name));
  const items = entries
    .filter(({name}) => allowed.has(name))
    .map((entry) => ({
      ...entry,
      label: t(`common.menu.${entry.name}`),
      count: counts[entry.name],
    }));
  const favourites = role ? inBar[role] : [];
  return {
    /** Until Home's first reply, the organisation's time zone is unknown. */
    starting: Boolean(role) && !home.data && !home.error,
    items,
    bar: items.filter(({name}) => favourites.includes(name)),
    more: items.filter(({name}) => !favourites.includes(name)),
  };
}

export type Menu = ReturnType<typeof useMenu>;

/** What the bottom bar and the side pane take. */
export interface MenuProps {
  menu: Menu;
  current: string | undefined;
  open: (name: Destination) => void;
}

export const MenuContext = createContext<Menu>({
  starting: false,
  items: [],
  bar: [],
  more: [],
});

export function inGroups(items: Menu['items']) {
  return (['mine', 'team', 'admin'] as const)
    .map((name) => ({name, items: items.filter(({group}) => group === name)}))
    .filter((group) => group.items.length > 0);
}
