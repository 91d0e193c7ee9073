import { IMPORT_FIELDS, type ColumnUse } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { chooseColumnUse } from '../../lib/imports/chooseColumnUse';
import { Badge, ListCard, ListRow, Notice, OptionSheet, SelectField } from '../common';
import type { ImportQuestionProps } from './types';

/** Shows which column was taken for what. The unused ones appear on request. */
export function ColumnList({ kind, preview, options, onChange }: ImportQuestionProps): ReactNode {
  const { t } = useTranslation();
  const [showsUnused, setShowsUnused] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { missingFields } = preview;
  const columns = preview.columns.map((column, index) => ({
    ...column,
    index,
    header: column.header || t('imports.unnamedColumn', { number: index + 1 }),
  }));
  const unclearColumns = columns.filter(({ use }) => use === null);
  const listedColumns = columns.filter(({ use }) => use !== null && (showsUnused || use !== 'ignored'));
  const hiddenCount = columns.length - unclearColumns.length - listedColumns.length;
  const editedColumn = columns.find(({ index }) => index === editedIndex);

  const uses: ColumnUse[] = [...IMPORT_FIELDS[kind], 'ignored'];
  const fieldOptions = uses.map((value) => ({ value, label: t(`imports.fields.${value}`) }));
  const setColumnUse = (index: number, use: ColumnUse): void =>
    onChange({ columns: chooseColumnUse(preview, options.columns, index, use) });

  return (
    <>
      {missingFields.length > 0 && (
        <Notice tone="warning" text={t('imports.missingText')}>
          {missingFields.map((field) => (
            <SelectField
              key={field}
              label={t(`imports.fields.${field}`)}
              options={columns.map(({ index, header, sample }) => ({ value: index, label: header, detail: sample }))}
              value={undefined}
              onChange={(index) => setColumnUse(index, field)}
            />
          ))}
        </Notice>
      )}
      {unclearColumns.map(({ index, header, sample }) => (
        <Notice key={index} tone="warning" text={t('imports.unclearText', { sample })}>
          <SelectField
            label={header}
            options={fieldOptions}
            value={undefined}
            onChange={(use) => setColumnUse(index, use)}
          />
        </Notice>
      ))}
      <ListCard title={t('imports.columns')}>
        {listedColumns.map(({ index, header, sample, use }) => (
          <ListRow
            key={index}
            title={header}
            detail={sample}
            trailing={
              <Badge
                color={use === 'ignored' ? undefined : COLOR.accent}
                label={t(`imports.fields.${use ?? 'ignored'}`)}
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            icon="eye-outline"
            title={t('imports.unusedColumns', { columnCount: hiddenCount })}
            onPress={() => setShowsUnused(true)}
          />
        )}
      </ListCard>
      {editedColumn && (
        <OptionSheet
          label={editedColumn.header}
          options={fieldOptions}
          value={editedColumn.use ?? undefined}
          onChange={(use) => setColumnUse(editedColumn.index, use)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
