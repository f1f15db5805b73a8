import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import type {Call, Context} from './context';
import {Db} from './database/scope';
import type {Download} from './http/handlers';
import {readOrganisation} from './organisations';

/**
 * Makes a download from the records as they are at one moment, whatever changes while
 * it is sent (S2). The snapshot is held until the content has ended or is destroyed.
 */
export const ofOneMoment = (
  call: Call,
  make: (context: Context) => Promise<Download>,
) =>
  new Promise<Download>((resolve, reject) => {
    call.services.database
      .snapshot(async (_, store) => {
        const db = new Db(store, call.org.id);
        const org = await readOrganisation(db);
        const download = await make({...call, db, org});
        resolve(download);
        const {content} = download;
        if (content instanceof Readable) await finished(content);
      })
      // Once the download is handed over, its failure is the reply's to report.
      .catch(reject);
  });
