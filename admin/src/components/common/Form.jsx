import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Link, useBeforeUnload } from 'react-router-dom';
import { object } from 'yup';
import { useSubmission } from '../../hooks/useSubmission.js';
import { t } from '../../services/i18n.js';
import { formatTypedDay } from '../../utils/format.js';
import { parseDay } from '../../utils/parse.js';
import { Button } from './Button.jsx';
import { CheckboxGroup } from './CheckboxGroup.jsx';
import { Control } from './Control.jsx';
import { Notice } from './Notice.jsx';

const byName = (fields, pick) => Object.fromEntries(fields.map((each) => [each.name, pick(each)]));

const shown = (value, type) => (type === 'date' ? formatTypedDay(value) : value);

/**
 * The admin's one form. A field is `{ name, label, rule, half? }` plus the props of its input, and
 * `rule` is its yup schema. `as` gives it an input of its own. A refusal that names a field shows
 * beside it.
 *
 * `questions` turn refusals into questions. Keyed by the refusal's code, each has the
 * `consequence` of going on, the wording to `accept` or `decline`, and the values that accepting
 * `adds` when the form is sent again.
 *
 * `onSubmit` gets the values, and then `{ changes, idempotencyKey }`. An edit sends only `changes`, so
 * that it cannot undo a colleague's. A new record goes through `postOnce`.
 */
export function Form({
  fields = [],
  values = {},
  questions = {},
  submitLabel,
  cancelLabel = t('common.cancel'),
  isDanger = false,
  fullWidth = false,
  onSubmit,
  onCancel,
  onStateChange,
}) {
  const { control, register, handleSubmit, setError, setFocus, setValue, formState } = useForm({
    values: byName(fields, ({ name, type }) => shown(values[name] ?? '', type)),
    // A refresh from the server never overwrites what someone is typing.
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(object(byName(fields, ({ rule }) => rule))),
  });
  const { errors, dirtyFields, isDirty, isSubmitting } = formState;
  const typed = useWatch({ control });
  const { submit, refusal, setRefusal } = useSubmission(onSubmit);
  const question = questions[refusal?.code];

  useEffect(
    () => onStateChange?.({ isDirty, isSubmitting }),
    [isDirty, isSubmitting, onStateChange],
  );
  useBeforeUnload((event) => isDirty && event.preventDefault());

  const send = (added) =>
    handleSubmit(async (entered) => {
      // A group of checkboxes has a flag for each box.
      const edited = Object.keys(dirtyFields).filter((name) =>
        [dirtyFields[name]].flat().includes(true),
      );
      try {
        await submit(entered, edited, added);
      } catch (error) {
        const field = fields.find(
          ({ name, refusals }) => name === error.details?.field || refusals?.includes(error.code),
        );
        if (!field || error.code in questions) setRefusal(error);
        else setError(field.name, { message: error.message }, { shouldFocus: true });
      }
    });

  const calendarOf = (name) => ({
    day: parseDay(typed[name] ?? ''),
    onPick: (text) => setValue(name, text, { shouldDirty: true, shouldValidate: true }),
  });

  function decline() {
    setRefusal(null);
    if (question.field) setFocus(question.field, { shouldSelect: true });
    else onCancel();
  }

  return (
    <form
      className="flex flex-col gap-4"
      onChange={() => setRefusal(null)}
      onSubmit={isSubmitting ? (event) => event.preventDefault() : send()}
    >
      {fields.length > 0 && (
        <div className="grid grid-cols-2 gap-4">
          {fields.map(({ name, rule, refusals, half, as, ...input }) => {
            const Input = as ?? (input.type === 'checkbox' ? CheckboxGroup : Control);
            return (
              <Input
                key={name}
                className={half ? 'max-sm:col-span-2' : 'col-span-2'}
                error={errors[name]?.message}
                {...input}
                {...(input.type === 'date' && calendarOf(name))}
                {...register(name)}
              />
            );
          })}
        </div>
      )}
      {refusal && (
        <Notice
          tone={question ? 'warning' : 'danger'}
          actions={
            refusal.details?.rideId && (
              <Button small as={Link} to={`/rides/${refusal.details.rideId}`} replace>
                {t('common.openRide')}
              </Button>
            )
          }
        >
          {refusal.message} {question?.consequence}
        </Notice>
      )}
      {question ? (
        <div key="question" className="flex flex-wrap justify-end gap-2">
          <Button autoFocus onClick={decline}>
            {question.decline}
          </Button>
          <Button variant="danger" onClick={send(question.adds)}>
            {question.accept}
          </Button>
        </div>
      ) : (
        <div className="flex flex-wrap justify-end gap-2">
          {onCancel && (
            <Button disabled={isSubmitting} onClick={onCancel}>
              {cancelLabel}
            </Button>
          )}
          <Button
            type="submit"
            variant={isDanger ? 'danger' : 'primary'}
            busy={isSubmitting}
            className={fullWidth && 'flex-1'}
          >
            {submitLabel}
          </Button>
        </div>
      )}
    </form>
  );
}
