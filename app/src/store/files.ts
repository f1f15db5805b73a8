import {useRef} from 'react';
import {request} from 'services/api/client';
import {LONG_TIMEOUT_MS} from 'services/api/http';
import type {PickedFile} from 'services/device/files';

/** Gives a picked file's id. A form that is sent again does not upload it again. */
export function useUpload() {
  const last = useRef<{content: PickedFile['content']; id: string}>(undefined);
  return async (file: PickedFile) => {
    if (last.current?.content !== file.content) {
      const {id} = await request(
        'uploadFile',
        {file},
        {timeoutMs: LONG_TIMEOUT_MS},
      );
      last.current = {content: file.content, id};
    }
    return last.current.id;
  };
}
