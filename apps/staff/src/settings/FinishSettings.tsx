import { Button, NativeSelect, Group as Row } from '@mantine/core';
import type { Finish, SettingsEdit } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Group, newId, Rows, Setting, type SettingSpec } from './Setting';

const FIELDS: SettingSpec[] = [
  { name: 'name', label: 'Name' },
  { name: 'ratePerSqInCents', label: 'Rate per square inch', kind: 'cents' },
  { name: 'minChargeCents', label: 'Minimum per piece', kind: 'dollars' },
  { name: 'maxWidthIn', label: 'Widest piece', kind: 'inches' },
  { name: 'filmWidthIn', label: 'Your film width', kind: 'inches' },
  { name: 'minLineIn', label: 'Thinnest line', kind: 'inches' },
  { name: 'leadDays', label: 'Lead days', kind: 'count' },
  {
    name: 'goesOn',
    label: 'Goes on',
    options: [
      { value: 'fabric', label: 'Fabric' },
      { value: 'hardGoods', label: 'Hard goods' },
    ],
  },
];

const SHEET_COLUMNS: SettingSpec[] = [
  { name: 'label', label: 'Name' },
  { name: 'widthIn', label: 'Width', kind: 'inches' },
  { name: 'heightIn', label: 'Length', kind: 'inches' },
  { name: 'priceCents', label: 'Price', kind: 'dollars' },
];

export function FinishSettings(): ReactElement {
  const { setValue, formState } = useFormContext<SettingsEdit>();
  const finishes = useWatch<SettingsEdit, 'finishes'>({ name: 'finishes' });
  const [chosen, choose] = useState(0);
  const index = Math.min(chosen, finishes.length - 1);
  const finish = finishes[index] as Finish;
  const at = (name: string): string => `finishes.${index}.${name}`;
  function replace(next: Finish[], thenShow: number): void {
    setValue('finishes', next, { shouldDirty: true });
    choose(thenShow);
  }
  return (
    <>
      <Row align="end" gap="xs">
        <NativeSelect
          label="Finish"
          value={index}
          onChange={(event) => choose(Number(event.target.value))}
          data={finishes.map(({ name }, position) => ({
            value: String(position),
            label: formState.errors.finishes?.[position] ? `${name} (needs a fix)` : name,
          }))}
        />
        <Button
          variant="default"
          onClick={() =>
            replace(
              [...finishes, { ...finish, id: newId(), type: 'specialty', name: 'New finish', gangSizes: [] }],
              finishes.length,
            )
          }
        >
          Add a specialty finish
        </Button>
        {finish.type === 'specialty' && (
          <Button variant="default" onClick={() => replace(finishes.toSpliced(index, 1), 0)}>
            Stop selling it
          </Button>
        )}
      </Row>
      <Group
        key={finish.id}
        title="By size"
        fields={FIELDS.map((spec) => ({ ...spec, name: at(spec.name) }))}
      >
        <Row>
          <Setting name={at('oneColor')} label="Prints in one color" kind="check" />
          <Setting name={at('isPatch')} label="Listed under patches" kind="check" />
        </Row>
        <Setting name={at('description')} label="Description" />
        <Setting name={at('pressing')} label="Pressing instructions" />
      </Group>
      <Group
        key={`${finish.id} sheets`}
        title="Sheets"
        note="With no sizes, the finish is sold by size only. Renaming a size flags it in customers' carts."
      >
        <Rows
          name={at('gangSizes')}
          noun="sheet"
          columns={SHEET_COLUMNS}
          blank={() => ({ label: '', widthIn: finish.maxWidthIn, heightIn: 12, priceCents: null })}
        />
      </Group>
    </>
  );
}
