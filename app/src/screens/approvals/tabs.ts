import type {ComponentType} from 'react';
import {AddressedDay} from 'components/attendance/AddressedDay';
import {CorrectionDetail} from 'components/requests/CorrectionDetail';
import {LeaveDetail} from 'components/requests/LeaveDetail';
import type {DetailProps} from 'components/requests/RequestDetail';
import type {ApprovalTab} from 'navigation/routes';
import {DayQueue} from './components/DayQueue';
import type {QueueProps} from './components/Queue';
import {CorrectionQueue, LeaveQueue} from './components/RequestQueues';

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
