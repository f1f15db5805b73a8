import {describeIssues, message} from '@hrms/core';
import {mapValues} from 'es-toolkit';
import {useRef, useState} from 'react';
import {
  get,
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import {asApiError, type ApiError} from 'services/api/errors';
import type {z} from 'zod';
import {currentLanguage} from '../i18n';
import {useLeaveGuard} from './useLeaveGuard';

type Messages = Record<string, string | undefined>;

interface Options<Values, Schema extends z.ZodType, Result> {
  /** Usually `routes.someRoute.body`. */
  schema: Schema;
  defaults: Values;
  /** Where the fields hold something other than what the schema takes. */
  toInput?: (values: Values) => unknown;
  /** Rules beyond the schema, as a message by field name. */
  check?: (values: Values) => Messages;
  submit: (body: z.output<Schema>, values: Values) => Promise<Result>;
  /** Navigate from here: by now, leaving asks no question. */
  onSaved?: (result: Result, values: Values) => void;
  /** False in a sheet, and where nothing is lost by leaving. */
  guard?: boolean;
}

/** A field answers for its own path and for those below it, such as `workDays.0`. */
const covers = (path: string) => (field: string) =>
  path === field || path.startsWith(`${field}.`);

const faultAt = (faults: Messages, field: string) =>
  Object.entries(faults).find(([path]) => covers(path)(field))?.[1];

/** An empty field is asked for, rather than told that its format is wrong. */
function describe(error: z.ZodError, input: unknown) {
  const language = currentLanguage();
  return mapValues(describeIssues(error, language), (text, path) =>
    get(input, path) === '' ? message(language, 'required') : text,
  );
}

export function useForm<
  Values extends FieldValues,
  Schema extends z.ZodType,
  Result,
>(options: Options<Values, Schema, Result>) {
  const {schema, toInput = (values) => values, guard = true} = options;
  const [refusal, setRefusal] = useState<ApiError>();
  const [faults, setFaults] = useState<Messages>({});
  const inputs = useRef(new Map<string, {focus(): void} | null>());
  const running = useRef(false);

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
  const {isDirty, isSubmitting, isSubmitted} = form.formState;
  const release = useLeaveGuard(guard && isDirty);

  function show(found: Messages) {
    setFaults(found);
    const first = [...inputs.current].find(([name]) => found[name]);
    first?.[1]?.focus();
  }

  async function send(current: Values) {
    const found = faultsOf(current);
    setRefusal(undefined);
    show(found);
    if (Object.keys(found).length > 0) return;
    try {
      const body = schema.parse(toInput(current));
      const result = await options.submit(body, current);
      release();
      form.reset(current);
      options.onSaved?.(result, current);
    } catch (thrown) {
      const error = asApiError(thrown);
      setRefusal(error);
      show(error.fields);
    }
  }

  async function submit() {
    if (running.current) return;
    running.current = true;
    await form.handleSubmit(send)();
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
    const paths = Object.keys(faults);
    const shown = [...inputs.current.keys()];
    const homeless = paths.find((path) => !shown.some(covers(path)));
    if (homeless !== undefined) return faults[homeless];
    if (paths.length > 0) return message(currentLanguage(), 'invalid');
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
    dirty: isDirty,
    busy: isSubmitting,
    /** Starts again from these values. */
    reset(next: Values) {
      form.reset(next);
      setRefusal(undefined);
      setFaults({});
    },
  };
}
