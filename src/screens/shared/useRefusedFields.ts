import { useCallback, useState } from 'react';

interface RefusedFields {
  hasAny: boolean;
  report: (valid: boolean, field: string) => void;
}

/** Knows whether any stepper holds typed text that is not a usable number. */
export function useRefusedFields(): RefusedFields {
  const [fields, setFields] = useState<string[]>([]);
  const report = useCallback((valid: boolean, field: string) => {
    setFields((before) => (valid ? before.filter((other) => other !== field) : [...before, field]));
  }, []);
  return { hasAny: fields.length > 0, report };
}
