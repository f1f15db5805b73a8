import {describeIssues} from '@hrms/core';
import {isEqual, mapValues, pickBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {
  get,
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type {z} from 'zod';
import {useSnackbar} from 'components/Snackbar';
import {asApiError, type ApiError} from 'services/api/errors';
import {coreText, currentLanguage} from '../i18n';
import {shieldLastTap} from '../lastTap';
import {questionOf} from './question';
import type {Saving, Versioned} from './saving';
import {useEdit} from './useEdit';
import {useLeaveGuard} from './useLeaveGuard';
import {useOnce} from './useOnce';

type Messages = Record<string, string | undefined>;

interface Options<Values, Schema extends z.ZodType, Result> {
  /** Usually `routes.someRoute.body`. */
  schema: Schema;
  defaults: Values;
  /** Where the fields hold something other than what the schema takes. */
  toInput?: (values: Values) => unknown;
  /** Rules beyond the schema, as a message by field name. */
  check?: (values: Values) => Messages;
  saving: Saving<Values, z.output<Schema>, Result>;
  /** Shown in the snackbar after a save. */
  done?: string;
  /** Navigate from here: by now, leaving asks no question. */
  onSaved?: (result: Result, values: Values) => unknown;
  /** False where nothing is lost by leaving. */
  guard?: boolean;
}

/** A field answers for its own path and for those below it, such as `workDays.0`. */
const covers = (path: string) => (field: string) =>
  path === field || path.startsWith(`${field}.`);

const faultAt = (faults: Messages, field: string) =>
  Object.entries(faults).find(([path]) => covers(path)(field))?.[1];

/** An empty field is asked for, rather than told that its format is wrong. */
function describe(error: z.ZodError, input: unknown) {
  return mapValues(describeIssues(error, currentLanguage()), (text, path) =>
    get(input, path) === '' ? coreText('required') : text,
  );
}

export function useForm<
  Values extends FieldValues,
  Schema extends z.ZodType,
  Result,
>(options: Options<Values, Schema, Result>) {
  const {schema, saving, toInput = (values) => values, guard = true} = options;
  type Body = z.output<Schema>;
  const editing = saving.kind === 'edit' ? saving : undefined;
  /** It is not known whether the last attempt was saved. */
  const [unknown, setUnknown] = useState(false);
  const [refusal, setRefusal] = useState<ApiError>();
  const [faults, setFaults] = useState<Messages>({});
  const tell = useSnackbar();
  const inputs = useRef(new Map<string, {focus(): void} | null>());
  const running = useRef(false);
  // Not react-hook-form's `isSubmitting`, which ends at a reset in mid-save.
  const [busy, setBusy] = useState(false);

  function faultsOf(values: Values): Messages {
    const input = toInput(values);
    const {error} = schema.safeParse(input);
    const own = Object.entries(options.check?.(values) ?? {});
    return {
      ...(error && describe(error, input)),
      ...Object.fromEntries(own.filter(([, text]) => text)),
    };
  }

  const form = useHookForm<Values>({
    defaultValues: options.defaults as DefaultValues<Values>,
  });
  const values = form.watch();
  const {isDirty, isSubmitted} = form.formState;
  const once = useOnce<Values, Body, Result>();
  const edit = useEdit<Values, Body, Result & Versioned>(editing, {
    untouched: !isDirty && !busy && !unknown,
    meaningOf(some) {
      const input = toInput(some);
      // A field that the schema leaves out still counts.
      return Object.assign({}, input, schema.safeParse(input).data);
    },
    typedSince: (sent) =>
      pickBy(form.getValues(), (value, name) => !isEqual(value, sent[name])),
    show(saved, typed) {
      form.reset(saved);
      if (typed) form.reset(typed, {keepDefaultValues: true});
    },
  });
  // An attempt with no answer may yet arrive, whatever the fields hold.
  const unsure = unknown || once.waiting || edit.waiting;
  const dirty = isDirty || unsure || edit.conflict !== undefined;
  const release = useLeaveGuard(guard && dirty, unsure);

  function show(found: Messages) {
    setFaults(found);
    const first = [...inputs.current].find(([name]) => found[name]);
    first?.[1]?.focus();
  }

  /** Gives nothing while a conflict waits for an answer. */
  async function save(current: Values): Promise<{result: Result} | undefined> {
    const body = schema.parse(toInput(current));
    if (saving.kind === 'edit') {
      const result = await edit.save(saving, body, current);
      return result && {result};
    }
    const attempt = {body, values: current, id: once.id};
    const result = await (saving.kind === 'once'
      ? once.save(saving, attempt)
      : saving.send(attempt));
    form.reset(current);
    return {result};
  }

  async function send(current: Values) {
    const found = faultsOf(current);
    setRefusal(undefined);
    show(found);
    if (Object.keys(found).length > 0) return;
    try {
      const saved = await save(current);
      setUnknown(false);
      if (!saved) return;
      release();
      shieldLastTap();
      if (options.done) tell(options.done);
      await options.onSaved?.(saved.result, current);
    } catch (thrown) {
      const error = asApiError(thrown);
      setUnknown(error.code === 'unknown');
      setRefusal(error);
      show(error.fields);
    }
  }

  async function submit() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await form.handleSubmit(send)();
    setBusy(false);
    running.current = false;
  }

  function change<Name extends Path<Values>>(
    name: Name,
    value: PathValue<Values, Name>,
  ) {
    form.setValue(name, value, {shouldDirty: true});
    setRefusal(undefined);
    // Nobody is corrected while still typing their first attempt.
    if (isSubmitted) setFaults(faultsOf(form.getValues()));
  }

  /** Spread it onto a field. `path` is its name in the schema, where that differs. */
  function field<Name extends Path<Values>>(name: Name, path: string = name) {
    if (!inputs.current.has(path)) inputs.current.set(path, null);
    return {
      value: get(values, name) as PathValue<Values, Name>,
      onChange: (value: PathValue<Values, Name>) => change(name, value),
      error: faultAt(faults, path),
      onSubmit: submit,
      focusRef(input: {focus(): void} | null) {
        inputs.current.set(path, input);
      },
    };
  }

  /** What to say beside the button. A fault with no field on screen is never hidden. */
  function summary() {
    if (refusal?.body.savedEarlier) return refusal.message;
    const paths = Object.keys(faults);
    const shown = [...inputs.current.keys()];
    const homeless = paths.find((path) => !shown.some(covers(path)));
    if (homeless !== undefined) return faults[homeless];
    if (paths.length > 0) return coreText('invalid');
    return refusal?.message;
  }

  return {
    values,
    field,
    change,
    submit,
    summary,
    /** The server's last refusal, until something is typed. */
    refusal,
    dirty,
    unsure,
    busy,
    /** The id that a new record will get. */
    id: once.id,
    /** The record that an edit is made on. */
    base: edit.base,
    question:
      editing &&
      edit.conflict &&
      questionOf(edit.conflict, {
        values,
        describe: editing.describe,
        set: (name, value) => change(name as Path<Values>, value),
        close: edit.closeConflict,
      }),
    /** Starts again from these values. */
    reset(next: Values) {
      form.reset(next);
      setRefusal(undefined);
      setFaults({});
    },
  };
}

/** For a part that draws a form's fields, whatever it saves. */
export type Form<Values extends FieldValues> = ReturnType<
  typeof useForm<Values, z.ZodType, unknown>
>;
