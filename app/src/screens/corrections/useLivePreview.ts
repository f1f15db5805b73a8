import {routes} from '@hrms/core';
import {useDebounced} from 'lib/useDebounced';
import {useCorrectionPreview} from 'store/corrections';

/** The day as the form's input would leave it. It never answers for earlier input (C4). */
export function useLivePreview(input: unknown) {
  const body = routes.previewCorrection.body.safeParse(input).data;
  const typed = JSON.stringify(body);
  const settled = useDebounced(typed) === typed;
  const {data, error} = useCorrectionPreview(body && settled ? {body} : null);
  return {data, error};
}

export type LivePreview = ReturnType<typeof useLivePreview>;
