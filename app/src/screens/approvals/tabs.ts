import type {ApprovalTab} from 'navigation/routes';
import type {ComponentType} from 'react';
import {CorrectionDetail} from 'screens/corrections/components/CorrectionDetail';
import {LeaveDetail} from 'screens/leave/components/LeaveDetail';
import {AddressedDay} from 'screens/history/components/AddressedDay';
import {CorrectionQueue} from './components/CorrectionQueue';
import {DayQueue} from './components/DayQueue';
import {LeaveQueue} from './components/LeaveQueue';
import type {DetailProps, QueueProps} from './components/Queue';

interface Tab {
  /** Also the key of its label in `approvals.tab`, and of its count in Home. */
  value: ApprovalTab;
  List: ComponentType<QueueProps>;
  Detail: ComponentType<DetailProps>;
}

export const tabs: [Tab, ...Tab[]] = [
  {value: 'attendance', List: DayQueue, Detail: AddressedDay},
  {value: 'leave', List: LeaveQueue, Detail: LeaveDetail},
  {value: 'corrections', List: CorrectionQueue, Detail: CorrectionDetail},
];

export const tabNamed = (name: string | undefined) =>
  tabs.find(({value}) => value === name) ?? tabs[0];
