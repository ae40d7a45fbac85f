import { useEffect, useRef } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';

/** Calls `saveValue` whenever `value` changes, starting from `initialValue`. */
export function useSaveOnChange<Value>(
  value: Value,
  saveValue: () => Promise<unknown>,
  initialValue = value,
): void {
  const savedValue = useRef(initialValue);
  const hasReportedFailure = useRef(false);

  useEffect(() => {
    if (value === savedValue.current) return;
    savedValue.current = value;
    saveValue().catch((error: unknown) => {
      // A full disk fails every later write too.
      if (!hasReportedFailure.current) showErrorToast(error);
      hasReportedFailure.current = true;
    });
  }, [saveValue, value]);
}
