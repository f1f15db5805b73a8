import {i18n} from './i18n';

/** "Department changed from Sales to Finance". Null stands for no value. */
export function changeText(
  field: string,
  from: string | null,
  to: string | null,
) {
  const kind = !from ? 'set' : !to ? 'removed' : 'changed';
  return i18n.t(`common.change.${kind}`, {field, from, to});
}

export const yesOrNo = (on: boolean) => i18n.t(on ? 'common.yes' : 'common.no');
