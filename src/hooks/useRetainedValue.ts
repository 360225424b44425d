import { useState } from 'react';

/** Returns `value`, or the last value that it had before it became null or undefined. */
export function useRetainedValue<Value>(value: Value): Value {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue ?? value;
}
