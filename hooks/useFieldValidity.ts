import { useCallback, useState } from 'react';

type FieldValidity = { hasInvalidField: boolean; setFieldValidity: (name: string, isValid: boolean) => void };

export function useFieldValidity(): FieldValidity {
  const [invalidNames, setInvalidNames] = useState<string[]>([]);
  const setFieldValidity = useCallback((name: string, isValid: boolean) => {
    setInvalidNames((names) => [
      ...names.filter((otherName) => otherName !== name),
      ...(isValid ? [] : [name]),
    ]);
  }, []);
  return { hasInvalidField: invalidNames.length > 0, setFieldValidity };
}
