import { useValue } from '@legendapp/state/react';

/** Renders again only when the selected value, which must be JSON, has changed by value. */
export function useJsonValue<Value>(selectValue: () => Value): Value {
  const json = useValue(() => JSON.stringify(selectValue()));
  return JSON.parse(json) as Value;
}
