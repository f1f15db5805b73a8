import type {EmployeeFilters} from '@hrms/core';
import {
  mdiFileDelimitedOutline,
  mdiFileExcelOutline,
  mdiFileUploadOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import type {Option} from 'components/sheets/OptionSheet';
import {useSnackbar} from 'components/Snackbar';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import {downloadExport, type SheetFormat} from 'store/import/calls';

const FORMATS = [
  {format: 'xlsx', icon: mdiFileExcelOutline},
  {format: 'csv', icon: mdiFileDelimitedOutline},
] as const;

/** Import, and the export of a filter (I7), as entries for the employee list's menu. */
export function useImportAndExport(
  filter: Partial<EmployeeFilters>,
): Option<() => unknown>[] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const tell = useSnackbar();
  const {today} = useFormat();
  const exporting = useAction(async (format: SheetFormat) => {
    tell(t('imports.export.preparing'));
    await downloadExport(filter, format, today());
    tell(t('imports.export.ready'));
  });
  const filtered = Object.values(filter).some(Boolean);
  return [
    {
      icon: mdiFileUploadOutline,
      label: t('employees.list.import'),
      hint: t('imports.hint'),
      value: () => navigation.navigate('EmployeeImport'),
    },
    ...FORMATS.map(({format, icon}) => ({
      icon,
      label: t(`imports.export.${format}`),
      hint: t(filtered ? 'imports.export.filtered' : 'imports.export.everyone'),
      value: () => exporting.run(format),
    })),
  ];
}
