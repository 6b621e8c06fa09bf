import { pickChangedFields } from './pickChangedFields';

/**
 * Returns a function to call with the `values` of each save attempt. It returns the fields that
 * differ from `initialValues` or from an earlier attempt, which the server may have saved.
 */
export function createChangeTracker<Values extends object>(
  initialValues: Partial<Values>,
): (values: Values) => Partial<Values> {
  const baselines = [initialValues];
  return values => {
    const changes: Partial<Values> = {};
    for (const baseline of baselines) Object.assign(changes, pickChangedFields(baseline, values));
    baselines.push(values);
    return changes;
  };
}
