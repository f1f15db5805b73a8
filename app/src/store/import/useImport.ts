import {
  IMPORT_LIMITS,
  type DateExample,
  type ImportReport,
  type ReadingOptions,
} from '@hrms/core';
import {useRef, useState} from 'react';
import {mayHaveArrived} from 'lib/forms/outcome';
import {i18n} from 'lib/i18n';
import {pickFile} from 'lib/pickFile';
import {asApiError} from 'services/api/errors';
import {pickSpreadsheet, type PickedFile} from 'services/device/files';
import {useApplyImport, usePreviewImport} from './calls';
import {queryOf, readingIn, readingOf, stillIn, type Reading} from './reading';

/** A picked file, the admin's choices about it, and how it was last read. */
export interface Source extends Reading {
  file: PickedFile;
  options: ReadingOptions;
}

type Stage =
  | {step: 'pick'}
  | {step: 'columns'; source: Source}
  | {step: 'dates'; source: Source; example: DateExample}
  | {step: 'preview' | 'done'; source: Source; report: ImportReport};

export interface Work {
  kind: 'reading' | 'applying';
  /** How much of the file has been sent, from 0 to 1. */
  sent: number;
}

interface Problem {
  message: string;
  code?: string;
}

interface Choices {
  invite: boolean;
  skipErrors: boolean;
}

/** A press of Import that got no answer, and so may have been applied. */
interface Attempt extends Choices {
  previewed: string;
}

/** What the previewed import did, when a second press finds nothing left to do. */
const appliedEarlier = (preview: ImportReport, attempts: Attempt[]) => ({
  ...preview,
  invited: attempts.every(({invite}) => invite) ? preview.invitable : 0,
});

/** The furthest step that a reading allows. */
function stageAfter(source: Source): Stage {
  const {report, dateQuestion: example} = source;
  if (report) return {step: 'preview', source, report};
  return example ? {step: 'dates', source, example} : {step: 'columns', source};
}

const atColumns = (source: Source): Stage => ({step: 'columns', source});

/** The steps of an import. The server keeps nothing between them: each sends the file. */
export function useImport() {
  const preview = usePreviewImport();
  const commit = useApplyImport();
  const [stage, setStage] = useState<Stage>({step: 'pick'});
  const [work, setWork] = useState<Work>();
  const [problem, setProblem] = useState<Problem>();
  const running = useRef(false);
  const unanswered = useRef<Attempt[]>([]);

  function show(next: Stage) {
    setProblem(undefined);
    setStage(next);
  }

  async function during(
    kind: Work['kind'],
    job: (options: {onUploadProgress(sent: number): void}) => Promise<void>,
  ) {
    if (running.current) return;
    running.current = true;
    setProblem(undefined);
    setWork({kind, sent: 0});
    await job({
      onUploadProgress: (sent) => setWork((now) => now && {kind, sent}),
    });
    running.current = false;
    setWork(undefined);
  }

  const read = (file: PickedFile, options: ReadingOptions, next = stageAfter) =>
    during('reading', async (progress) => {
      try {
        const report = await preview({file, query: queryOf(options)}, progress);
        show(next({file, options, ...readingOf(report)}));
      } catch (thrown) {
        const error = asApiError(thrown);
        const reading = readingIn(error);
        if (reading) show(next({file, options, ...reading}));
        else setProblem(error);
      }
    });

  async function pickFor(take: (file: PickedFile) => Promise<void>) {
    const picked = await pickFile(pickSpreadsheet, IMPORT_LIMITS.megabytes);
    if (picked.problem) setProblem({message: picked.problem});
    if (picked.file) await take(picked.file);
  }

  const apply = (source: Source, seen: ImportReport, choices: Choices) =>
    during('applying', async (progress) => {
      const attempt = {...choices, previewed: seen.fingerprint};
      const earlier = unanswered.current.filter(
        ({previewed}) => previewed === seen.fingerprint,
      );
      const query = {...queryOf(source.options), ...attempt, commit: true};
      try {
        const reply = await commit({file: source.file, query}, progress);
        const repeated =
          earlier.length > 0 && reply.created + reply.updated === 0;
        const report = repeated ? appliedEarlier(seen, earlier) : reply;
        unanswered.current = [];
        show({step: 'done', source, report});
      } catch (thrown) {
        const error = asApiError(thrown);
        if (mayHaveArrived(error)) unanswered.current.push(attempt);
        // The records have changed since the preview, which is brought up to date.
        const reading = readingIn(error);
        if (reading) show(stageAfter({...source, ...reading}));
        if (error.offline) setProblem({message: i18n.t('imports.unsure')});
        else if (reading && earlier.length > 0)
          setProblem({message: i18n.t('imports.changedSinceTry')});
        else setProblem(error);
      }
    });

  return {
    stage,
    work,
    problem,
    pick: () => pickFor((file) => read(file, {}, atColumns)),
    /** For a file that has changed: the choices stay, as far as its columns do. */
    pickAgain: ({options: {columns, ...others}}: Source) =>
      pickFor((file) =>
        read(file, others, (source) =>
          atColumns(
            unread(source, {
              ...others,
              columns: stillIn(source.layout, columns),
            }),
          ),
        ),
      ),
    /** For a failure of something that a step does by itself with the file. */
    report: setProblem,
    apply,
    restart: () => show({step: 'pick'}),
    backToColumns: (source: Source) =>
      show(
        atColumns(
          source.options.dateOrder
            ? unread(source, {...source.options, dateOrder: undefined})
            : source,
        ),
      ),
    /** A choice that needs no new look at the file until the next step. */
    choose: (source: Source, options: ReadingOptions) =>
      show(atColumns(unread(source, options))),
    reread: ({file}: Source, options: ReadingOptions) =>
      read(file, options, atColumns),
    proceed: (source: Source, options = source.options) =>
      source.report && options === source.options
        ? show(stageAfter(source))
        : read(source.file, options),
  };
}

const unread = ({file, layout}: Source, options: ReadingOptions): Source => ({
  file,
  layout,
  options,
});

export type ImportFlow = ReturnType<typeof useImport>;
