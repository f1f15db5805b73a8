import type {DayStatus, TeamState} from '@hrms/core';
import {
  mdiAlertOutline,
  mdiBeach,
  mdiCheck,
  mdiCircleHalfFull,
  mdiClockOutline,
  mdiClose,
  mdiLogin,
  mdiLogout,
  mdiMinus,
  mdiStarOutline,
} from '@mdi/js';
import type {Tone} from 'theme/theme';

/** A status has an icon as well as a colour, so that nobody needs the colour. */
interface Look {
  tone: Tone;
  icon: string;
}

export const statusLooks: Record<DayStatus, Look> = {
  present: {tone: 'success', icon: mdiCheck},
  half_day: {tone: 'warning', icon: mdiCircleHalfFull},
  absent: {tone: 'danger', icon: mdiClose},
  incomplete: {tone: 'accent', icon: mdiAlertOutline},
  leave: {tone: 'info', icon: mdiBeach},
  holiday: {tone: 'special', icon: mdiStarOutline},
  weekend: {tone: 'neutral', icon: mdiMinus},
};

export const presenceLooks: Record<TeamState, Look> = {
  in: {tone: 'success', icon: mdiLogin},
  out: {tone: 'special', icon: mdiLogout},
  on_leave: statusLooks.leave,
  absent: statusLooks.absent,
  not_punched: {tone: 'neutral', icon: mdiClockOutline},
};
