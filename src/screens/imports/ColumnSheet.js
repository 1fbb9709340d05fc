import {
  describeColumns,
  headerChoices,
  withField,
} from '@dalguji/core/sheets/columns.js';
import { unmetNeeds } from '@dalguji/core/sheets/header.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Divider,
  ErrorText,
  Row,
  Select,
  Sheet,
  Stack,
} from '../../components/index.js';
import { joinParts } from '../../i18n/format.js';
import { fieldName } from './wording.js';

const UNUSED = 'unused';

function Column({ column: { name, title, samples, field }, fields, onChange }) {
  const { t } = useTranslation();
  const label = joinParts(t('imports.columns.column', { name }), title);
  return (
    <>
      <Divider />
      <Row gap="md">
        <Stack gap="xxs" grow>
          <AppText variant="strong" numberOfLines={2}>
            {joinParts(name, title)}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {samples.join(', ')}
          </AppText>
        </Stack>
        <Select
          grow
          hideLabel
          label={label}
          placeholder={t('imports.columns.unused')}
          options={[
            ...fields.map(value => ({ value, label: fieldName(value) })),
            {
              value: UNUSED,
              label: t('imports.columns.unused'),
              tone: 'neutral',
            },
          ]}
          value={field}
          onChange={value => onChange(value === UNUSED ? null : value)}
        />
      </Row>
    </>
  );
}

/** Where a user points out a sheet's columns. It is open while it is mounted. */
export function ColumnSheet({ kind, file: { grid, layout }, onUse, onClose }) {
  const { t } = useTranslation();
  const [headerRow, setHeaderRow] = useState(layout.headerRow);
  const [columns, setColumns] = useState(layout.columns);
  const missing = unmetNeeds(kind.needs, columns)
    .map(fields =>
      fields
        .slice(0, 2)
        .map(fieldName)
        .join(` ${t('imports.columns.or')} `),
    )
    .join(', ');
  const objection = missing
    ? t('imports.columns.missing', { fields: missing })
    : kind.isUnclear?.(columns) && t('imports.columns.unclear');

  function use() {
    onClose();
    onUse({ headerRow, columns });
  }

  return (
    <Sheet
      visible
      title={t('imports.columns.title')}
      onClose={onClose}
      footer={
        <>
          {objection ? <ErrorText message={objection} /> : null}
          <Button
            label={t('imports.columns.use')}
            disabled={Boolean(objection)}
            onPress={use}
          />
        </>
      }
    >
      <Select
        label={t('imports.columns.headerRow')}
        options={[
          { value: 0, label: t('imports.columns.noHeader') },
          ...headerChoices(grid).map(({ number, texts }) => ({
            value: number,
            label: t('imports.preview.row', { number }),
            hint: joinParts(...texts),
          })),
        ]}
        value={headerRow}
        onChange={setHeaderRow}
      />
      {describeColumns(grid, { headerRow, columns }).map(column => (
        <Column
          key={column.index}
          column={column}
          fields={kind.fields}
          onChange={field =>
            setColumns(withField(columns, column.index, field))
          }
        />
      ))}
    </Sheet>
  );
}
