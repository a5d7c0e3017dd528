import { type Failure, toFailure } from './api-failure';

interface FormErrors<Field> {
  getValues(): object;
  setError(field: Field, error: { message: string }): void;
}

/** Puts a refusal beside the fields of a react-hook-form that it names, or else on the form's root. */
export function showFailure<Field>(form: FormErrors<Field>, error: unknown): Failure {
  const failure = toFailure(error);
  const values = form.getValues();
  const named = Object.entries(failure.fields ?? {}).filter(([path]) => (path.split('.')[0] ?? '') in values);
  for (const [path, message] of named.length > 0 ? named : [['root', failure.message] as const])
    form.setError(path as Field, { message });
  return failure;
}
