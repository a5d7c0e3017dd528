import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { type ReactElement, useRef, useState } from 'react';
import { useKeys } from './use-keys';

interface Props {
  label: string;
  value: string;
  onSearch: (q: string) => void;
  width: number;
}

export function SearchField({ label, value, onSearch, width }: Props): ReactElement {
  const field = useRef<HTMLInputElement>(null);
  /** What is typed but not searched for yet, or is still being edited. */
  const [draft, setDraft] = useState<string>();
  const search = useDebouncedCallback(onSearch, 200);
  useKeys({ f: () => field.current?.select() });
  return (
    <TextInput
      ref={field}
      size="xs"
      w={width}
      maw="100%"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      leftSection={<Search size={14} />}
      rightSection={<kbd className="key-hint">f</kbd>}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value);
        search(target.value);
      }}
      onKeyDown={({ key }) => key === 'Enter' && field.current?.blur()}
      onBlur={() => {
        search.flush();
        setDraft(undefined);
      }}
    />
  );
}
